import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { SHARED_DIRECTORY_NAME } from './cache';

/**
 * Opens the system share sheet.
 * @typedef {object} Share
 * @property {(link: { title: string, url: string }) => Promise<unknown>} shareLink
 * @property {(file: { fileName: string, mimeType: string, content: string }) => Promise<unknown>} shareFile
 */

/** @type {Share} */
export const share = {
  // expo-sharing accepts files only, so links use React Native's Share, which ignores `url` on Android.
  shareLink({ title, url }) {
    const content = Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` };
    return Share.share(content, { subject: title });
  },

  // The file stays in the cache directory, because on Android the receiving app may read it after the sheet closes.
  async shareFile({ fileName, mimeType, content }) {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};

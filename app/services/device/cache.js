import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/**
 * The files that the app and its libraries cache on the device.
 * @typedef {object} Cache
 * @property {() => Promise<void>} clearAll Deletes shared exports, copies of picked photos, and downloaded images.
 */

export const SHARED_DIRECTORY_NAME = 'shared';
// expo-image-picker and expo-image-manipulator never delete their output. A picked original can carry its GPS tags.
const DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

/** @type {Cache} */
export const cache = {
  async clearAll() {
    for (const name of DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

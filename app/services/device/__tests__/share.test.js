import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { share } from '../share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: 'attendees.csv', mimeType: 'text/csv', content: 'Name\nZoë' };

test('shareLink passes the URL in the field that the platform reads', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  await share.shareLink({ title: 'Jazz', url: 'https://pinfolk.example/e/1' });
  const [content] = shareSpy.mock.lastCall;
  expect(Platform.OS === 'ios' ? content.url : content.message).toContain('https://pinfolk.example/e/1');
});

test('shareFile shares a file that holds `content`', async () => {
  await share.shareFile(CSV_FILE);
  const [uri, options] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), options]).toEqual([CSV_FILE.content, { mimeType: 'text/csv' }]);
});

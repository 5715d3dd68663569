import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { cache } from '../cache';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

test.each(['shared', 'ImagePicker', 'ImageManipulator'])('clearAll deletes the files in %s', async (directoryName) => {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const file = new File(directory, 'private.txt');
  file.write('private');

  await cache.clearAll();

  expect(file.exists).toBe(false);
});

test('clearAll empties the disk and memory caches of images', async () => {
  await cache.clearAll();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useServices } from '../components/contexts/ServicesContext';
import { useApi } from '../components/contexts/SessionContext';
import { ApiError } from '../services/apiError';

const LONGEST_SIDE = 1280;
const UPLOAD = { timeout: 60_000, headers: { 'Content-Type': 'multipart/form-data' } };

/** Makes a small JPEG, which also turns an iPhone's HEIC into something that the server reads. */
async function shrink({ uri, width, height }) {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) editing.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  const image = await editing.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

async function chooseJpeg() {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets && (await shrink(assets[0]));
  } catch {
    throw new ApiError(400, { code: 'unreadable_photo', message: 'That photo cannot be read. Choose another.' });
  }
}

/** Gives a function that lets the member pick a photo and uploads it: `{ id, url }`, or null if they pick none. */
export function usePickPhoto() {
  const api = useApi();
  const { uploadPart } = useServices();

  return async () => {
    const jpeg = await chooseJpeg();
    if (!jpeg) return null;
    const form = new FormData();
    form.append('file', await uploadPart(jpeg.uri));
    return api.post('/images', form, UPLOAD);
  };
}

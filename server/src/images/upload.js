import { promisify } from 'node:util';
import { LIMITS } from '@pinfolk/common/limits';
import multer from 'multer';
import { invalid, tooLarge } from '../errors.js';

const readForm = promisify(multer({ limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 5 } }).single('file'));

const noFile = () => invalid({ file: 'Send one photo, as the form field "file"' });

/** The bytes of a request's multipart `file`. */
export async function receiveUpload(request, response) {
  await readForm(request, response).catch((error) => {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? tooLarge(`Choose a photo of at most ${LIMITS.imageBytes / 2 ** 20} MB`)
      : noFile();
  });
  if (!request.file?.size) throw noFile();
  return request.file.buffer;
}

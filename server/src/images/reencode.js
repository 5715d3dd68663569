import { LIMITS } from '@pinfolk/common/limits';
import sharp from 'sharp';
import { invalid, tooLarge } from '../errors.js';

const LONGEST_SIDE = 1280;

// sharp reads more than these, SVG included, which can refer to other files.
const FORMATS = ['jpeg', 'png', 'webp', 'gif'];

function refuseUnreadable() {
  throw invalid({ file: 'That photo cannot be read. Choose a JPEG, PNG or WebP.' });
}

/** Draws an upload afresh as an upright JPEG, so that none of its metadata (such as where it was taken) survives. */
export async function reencode(upload) {
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > LIMITS.imageMegapixels * 1e6) {
    throw tooLarge(`Choose a photo of at most ${LIMITS.imageMegapixels} megapixels`);
  }
  return image
    .rotate()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);
}

import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import { storeImage } from '@pinfolk/server/images/images';
import sharp from 'sharp';

const BACKGROUNDS = ['ffe3b3', 'cfe8ff', 'ffd6e7', 'd5f3e1', 'e4dbff'];

/** A drawn face, as SVG. The same seed gives the same face. */
export const drawFace = (seed, options) =>
  createAvatar(notionists, { seed, size: 320, scale: 115, backgroundColor: BACKGROUNDS, ...options }).toString();

/** Uploads a drawing as a member's photo, and gives the image's id. */
export async function uploadDrawing(ctx, ownerId, svg) {
  const image = await storeImage(ctx, ownerId, await sharp(Buffer.from(svg)).png({ compressionLevel: 0 }).toBuffer());
  return image.id;
}

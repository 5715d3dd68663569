import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@pinfolk/common/limits';
import { DAY, MINUTE } from '@pinfolk/common/time';
import sharp from 'sharp';
import { blankImage, uploadImage } from '../../test/support/images.js';
import { assertInvalid } from '../../test/support/refusals.js';
import { serverForFile } from '../../test/support/serverForFile.js';

const server = await serverForFile();
const member = await server.signUp();

test('a photo with a position and a rotation tag is served upright, shrunk and bare', async () => {
  const tagged = await blankImage(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();

  const { url } = await uploadImage(member, tagged);
  const { width, height, exif, orientation } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();

  assert.deepEqual([width, height, exif, orientation], [640, 1280, undefined, undefined]);
});

test('whatever is not a photo is refused', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [svg, 'plain text', '']) await assertInvalid(uploadImage(member, bytes), 'file');
  await assertInvalid(member.post('/images', { file: 'https://example.com/a.jpg' }), 'file');
});

test('a photo past a limit is refused with the limit named', async () => {
  await assert.rejects(uploadImage(member, Buffer.alloc(LIMITS.imageBytes + 1)), { status: 413, message: /10 MB/ });
  const vast = await blankImage(8000, 6400).jpeg({ quality: 1 }).toBuffer();
  await assert.rejects(uploadImage(member, vast), { status: 413, message: /50 megapixels/ });
});

test('an upload that is never used is gone after a day', async () => {
  const [used, unused] = [await uploadImage(member), await uploadImage(member)];
  await member.patch('/me', { photoId: used.id });
  await server.advance(DAY + MINUTE);

  assert.deepEqual([(await fetch(used.url)).status, (await fetch(unused.url)).status], [200, 404]);
});

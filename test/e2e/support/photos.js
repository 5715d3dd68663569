import { drawFace } from '@pinfolk/dev-server/demo/pictures';
import sharp from 'sharp';

/** Taps a button that asks for a photo, and picks a file: a drawn face, unless given other bytes. */
export async function pickPhoto(button, bytes) {
  const buffer =
    bytes ??
    (await sharp(Buffer.from(drawFace('Ada', { size: 1600 })))
      .jpeg()
      .toBuffer());
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

import sharp from 'sharp';

export const blankImage = (width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Uploads a file, a small JPEG by default, and gives `{ id, url }`. */
export async function uploadImage(member, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes ?? (await blankImage().jpeg().toBuffer())]), 'photo.jpg');
  return member.post('/images', form);
}

const KEY_PURPOSE = 'report-evidence';

export const sealEvidence = ({ keys }, value) => keys.seal(KEY_PURPOSE, JSON.stringify(value));

export const openEvidence = ({ keys }, sealed) => JSON.parse(keys.open(KEY_PURPOSE, sealed));

/** Returns the images as data URLs, in the order of `imageIds`. Their owner can delete the originals at any time. */
export async function copyImages({ models }, imageIds) {
  const images = await models.Image.unscoped().findAll({ where: { id: imageIds }, attributes: ['id', 'bytes'] });
  return images
    .toSorted((a, b) => imageIds.indexOf(a.id) - imageIds.indexOf(b.id))
    .map(({ bytes }) => `data:image/jpeg;base64,${bytes.toString('base64')}`);
}

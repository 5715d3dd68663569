/** @param {string | null | undefined} address An image's `address` column. */
export const imageUrl = ({ settings }, address) => (address ? `${settings.PUBLIC_URL}/images/${address}` : undefined);

/** An image as its owner sees it. Others get only the address. */
export const presentImage = (ctx, image) => ({ id: image.id, url: imageUrl(ctx, image.address) });

/**
 * What others may know of a member on the map, as an organiser and as a guest.
 * @typedef {object} MapFace
 * @property {string} id
 * @property {string} handle
 * @property {string} [displayName]
 * @property {string} [photoUrl]
 * @property {string} [bio]
 * @property {keyof HERE_FOR} [hereFor]
 * @property {{ platform: string, url: string }[]} [links]
 */

export const HERE_FOR = { business: 'Business', friends: 'Friends', curious: 'Just curious' };

/**
 * Applies a profile's switches. A hidden field is left out, exactly as one that was never set.
 * The server answers with this and the app previews with it, so the preview cannot disagree with what is sent.
 * @param profile A profile as `GET /me` gives it.
 * @returns {MapFace}
 */
export function mapFace({ id, handle, displayName, photoUrl, bio, hereFor, visibility, broadcastLinks, links }) {
  const shownLinks = broadcastLinks ? links.filter((link) => link.visible) : [];
  return {
    id,
    handle,
    ...(visibility.displayName && displayName && { displayName }),
    ...(visibility.photo && photoUrl && { photoUrl }),
    ...(visibility.bio && bio && { bio }),
    ...(visibility.hereFor && hereFor && { hereFor }),
    ...(shownLinks.length > 0 && { links: shownLinks.map(({ platform, url }) => ({ platform, url })) }),
  };
}

import { httpsAddress } from './webAddress.js';

/** The platforms that a profile can link to. `profile` is the address that a typed name is added to. */
export const PLATFORMS = {
  instagram: { label: 'Instagram', hosts: ['instagram.com'], profile: 'https://www.instagram.com/' },
  linkedin: { label: 'LinkedIn', hosts: ['linkedin.com'], profile: 'https://www.linkedin.com/in/' },
  x: { label: 'X', hosts: ['x.com', 'twitter.com'], profile: 'https://x.com/' },
  tiktok: { label: 'TikTok', hosts: ['tiktok.com'], profile: 'https://www.tiktok.com/@' },
  facebook: { label: 'Facebook', hosts: ['facebook.com', 'fb.com'], profile: 'https://www.facebook.com/' },
  snapchat: { label: 'Snapchat', hosts: ['snapchat.com'], profile: 'https://www.snapchat.com/add/' },
  youtube: { label: 'YouTube', hosts: ['youtube.com'], profile: 'https://www.youtube.com/@' },
  github: { label: 'GitHub', hosts: ['github.com'], profile: 'https://github.com/' },
  website: { label: 'Website' },
};

function isOnHost(address, hosts) {
  const { hostname } = new URL(address);
  return hosts.some((host) => hostname === host || hostname.endsWith(`.${host}`));
}

/**
 * Turns `@name`, `name` or a pasted profile address into an https link on the platform's own host.
 * @returns {string | null}
 */
export function socialLinkUrl(platform, typed) {
  const { hosts, profile } = PLATFORMS[platform];
  const address = httpsAddress(typed);
  if (!hosts || (address && isOnHost(address, hosts))) return address;
  const name = /^@?([\p{L}\p{N}_][\p{L}\p{N}_.-]{0,99})$/u.exec(typed)?.[1];
  return name ? profile + encodeURIComponent(name) : null;
}

/**
 * Reads an address as people type it (`example.com`, `HTTP://Example.com/a`).
 * @returns {string | null} The https address, or null for anything else: another scheme, a login, or no domain.
 */
export function httpsAddress(typed) {
  const address = `https://${typed.replace(/^https?:\/\//i, '')}`;
  if (/\s/.test(address) || !URL.canParse(address)) return null;
  const url = new URL(address);
  return /[^.]\.[^.]/.test(url.hostname) && !url.username && !url.password ? url.href : null;
}

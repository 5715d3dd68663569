/** Returns the display name of the IANA zone `tz`: "New York time" for `America/New_York`. */
export function formatZoneName(tz) {
  // IANA inverts the sign of Etc/GMT zones: Etc/GMT+5 is five hours behind UTC.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(tz) ?? [];
  if (sign) return `GMT${sign === '+' ? '-' : '+'}${hours}`;
  const location = tz.split('/').pop().replace(/_/g, ' ');
  const isAbbreviation = location === location.toUpperCase();
  return isAbbreviation ? location : `${location} time`;
}

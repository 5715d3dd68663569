/** A zone in everyday words: `America/New_York` is "New York time". */
export function zoneName(tz) {
  // The signs of the Etc/GMT zones are the reverse of what people expect.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(tz) ?? [];
  if (sign) return `GMT${sign === '+' ? '-' : '+'}${hours}`;
  const place = tz.split('/').pop().replace(/_/g, ' ');
  return place === place.toUpperCase() ? place : `${place} time`;
}

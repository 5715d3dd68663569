/** Returns the locator of the pin whose accessible name is `name`: a person, an event, a promotion or a cluster. */
export const getPin = (phone, name) =>
  phone.getByRole('group', { name: 'Street map' }).getByRole('button', { name, exact: true });

/** Switches the Map tab to its list, if it shows the map, and opens the row that contains `name`. */
export async function openFromMapList(phone, name) {
  const toggle = phone.button(/^Show as a (list|map)$/);
  if ((await toggle.getAttribute('aria-label')) === 'Show as a list') await toggle.click();
  await phone.getByRole('button', { name }).click();
}

/** Returns an array that receives each `{ lat, lng }` that `phone` sends from now on, in a query string or a body. */
export function recordSentPositions(phone) {
  const positions = [];
  phone.on('request', (request) => {
    const { lat, lng } = { ...Object.fromEntries(new URL(request.url()).searchParams), ...request.postDataJSON() };
    if (lat !== undefined) positions.push({ lat: Number(lat), lng: Number(lng) });
  });
  return positions;
}

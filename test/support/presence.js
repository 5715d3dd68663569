export const DOWNTOWN = { lat: 41.8835, lng: -87.6285 };

/** Signs up a visible member and publishes their presence at `position`. */
export async function signUpNearby(server, profile, position = DOWNTOWN) {
  const member = await server.signUp({ onMap: true, ...profile });
  await member.put('/presence', position);
  return member;
}

/** Returns the items of `GET /nearby/people` for `member`. */
export const getNearbyPeople = async (member, query) =>
  (await member.get(`/nearby/people?${new URLSearchParams(query)}`)).items;

export const getNearbyIds = async (member, query) => (await getNearbyPeople(member, query)).map(({ id }) => id);

let isolatedPositionCount = 0;

/** Returns a position over 100 km from every earlier result, so that tests can share a server. */
export function createIsolatedPosition() {
  isolatedPositionCount += 1;
  return { lat: 12.345678, lng: 0.654321 + isolatedPositionCount };
}

/** Signs up a `viewer`, and a `person` with `profile`, both at the isolated position `here`. */
export async function signUpNeighbours(server, profile) {
  const here = createIsolatedPosition();
  const [viewer, person] = await Promise.all([signUpNearby(server, {}, here), signUpNearby(server, profile, here)]);
  return { viewer, person, here };
}

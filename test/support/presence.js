export const DOWNTOWN = { lat: 41.8835, lng: -87.6285 };

/** A new member who is visible, with a pin at `position`. */
export async function signUpNearby(server, profile, position = DOWNTOWN) {
  const member = await server.signUp({ onMap: true, ...profile });
  await member.put('/presence', position);
  return member;
}

/** The people on a member's map. */
export const peopleSeenBy = async (member, query) =>
  (await member.get(`/nearby/people?${new URLSearchParams(query)}`)).items;

export const idsSeenBy = async (member, query) => (await peopleSeenBy(member, query)).map(({ id }) => id);

let townsTaken = 0;

/** A position far from every other that this gives, for tests that share a server. */
export const emptyTown = () => ({ lat: 12.345678, lng: 0.654321 + (townsTaken += 1) });

/** A viewer, and a person with this profile, in one cell with nobody else around. */
export async function signUpNeighbours(server, profile) {
  const here = emptyTown();
  const [viewer, person] = await Promise.all([signUpNearby(server, {}, here), signUpNearby(server, profile, here)]);
  return { viewer, person, here };
}

/** Returns a new member with `profile` who has RSVPed to `event` and joined its guest list, with their `ticket`. */
export async function signUpGuest(server, event, profile) {
  const member = await server.signUp(profile);
  const ticket = await member.post(`/events/${event.id}/rsvp`);
  await member.put(`/events/${event.id}/guests/me`);
  return { ...member, ticket };
}

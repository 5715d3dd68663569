import { GENDERS } from '@pinfolk/common/schemas/dating';
import { uploadImage } from './images.js';

/** Returns a birth date `age` years and six months ago, so that no test runs on the birthday itself. */
export function getBirthDate(age) {
  const birthDate = new Date();
  birthDate.setUTCMonth(birthDate.getUTCMonth() - age * 12 - 6);
  return birthDate.toISOString().slice(0, 10);
}

/** Creates and returns `member`'s dating profile: by default a 30-year-old in Chicago who is open to anyone. */
export async function startDating(member, overrides) {
  return member.put('/dating/profile', {
    name: 'Robin',
    photoIds: overrides?.photoIds ?? [(await uploadImage(member)).id],
    birthDate: getBirthDate(30),
    gender: 'nonbinary',
    interestedIn: GENDERS,
    lat: 41.8835,
    lng: -87.6285,
    ...overrides,
  });
}

/** Returns a new member's client, with their dating `profile`. */
export async function signUpDater(server, overrides) {
  const member = await server.signUp();
  return { ...member, profile: await startDating(member, overrides) };
}

let groupCount = 0;

/** Signs up one dater for each of `profiles`, out of range of all other groups, so that tests share no deck. */
export function signUpDaters(server, profiles = [{}, {}]) {
  groupCount += 1;
  const position = { lat: Math.floor(groupCount / 30) * 10, lng: (groupCount % 30) * 10 - 150 };
  return Promise.all(profiles.map((overrides) => signUpDater(server, { ...position, ...overrides })));
}

export const sendLike = (sender, target) => sender.post('/dating/swipes', { toId: target.profile.id, liked: true });

export const sendPass = (sender, target) => sender.post('/dating/swipes', { toId: target.profile.id, liked: false });

export const getDeckNames = async (member) => (await member.get('/dating/deck')).items.map((card) => card.name);

/** Matches two members who have dating profiles, marks the match as seen by both, and returns the conversation id. */
export async function matchDaters(first, second) {
  await sendLike(first, { profile: await second.get('/dating/profile') });
  const { conversationId } = await sendLike(second, { profile: await first.get('/dating/profile') });
  await Promise.all([first, second].map((member) => member.post(`/dating/matches/${conversationId}/seen`)));
  return conversationId;
}

import { LOGIN_DATER, RESIDENT_DATERS } from '@pinfolk/dev-server/demo/daterList';
import { uploadDrawing } from '@pinfolk/dev-server/demo/pictures';
import { drawPortrait } from '@pinfolk/dev-server/demo/portraits';
import { moveBy } from '@pinfolk/common/geo';
import { getBirthDate, startDating } from '../../support/dating.js';
import { DOWNTOWN } from '../../support/presence.js';

const DEMO_DATERS = [LOGIN_DATER, ...RESIDENT_DATERS];

/** Signs up the demo dater called `name`, with two portraits. Decks list daters in the order of the demo list. */
export async function signUpDemoDater(server, name, overrides) {
  const index = DEMO_DATERS.findIndex((dater) => dater.name === name);
  const dater = DEMO_DATERS[index];
  const member = await server.signUp();
  const uploadPortrait = (poseIndex) => uploadDrawing(server.ctx, member.id, drawPortrait(dater, poseIndex));
  const profile = await startDating(member, {
    name,
    bio: dater.bio,
    gender: dater.gender,
    birthDate: getBirthDate(dater.age),
    photoIds: await Promise.all([index, index + 1].map(uploadPortrait)),
    ...moveBy(DOWNTOWN, 0, 2 * index),
    ...overrides,
  });
  return { ...member, profile };
}

/** Presses the centre of `locator` and returns a function that moves the held pointer `offsetX` points from there. */
export async function startDrag(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  return (offsetX) => mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 12 });
}

export const getCardPhoto = (phone, name) => phone.getByRole('img', { name: `${name}, photo` });

/** Drags the card of `name` by `offsetX` points and releases it. */
export async function dragCard(phone, name, offsetX) {
  const moveTo = await startDrag(getCardPhoto(phone, name));
  await moveTo(offsetX);
  await phone.mouse.up();
}

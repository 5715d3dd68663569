import { DATING_LIMITS, GENDERS } from '@pinfolk/common/schemas/dating';
import { SECOND } from '@pinfolk/common/time';
import { findDatingProfile, saveDatingProfile } from '@pinfolk/server/dating/profile';
import { saveSwipe } from '@pinfolk/server/matches/swipes';
import { LOGIN_DATER, RESIDENT_DATERS } from './daterList.js';
import { uploadDrawing } from './pictures.js';
import { drawPortrait } from './portraits.js';

const POLL_INTERVAL_MS = SECOND;

// The last two daters are beyond the default 25 km, so that widening an empty deck finds someone.
const DISTANCE_GROWTH_FACTOR = 1.16;

const SELECT_UNANSWERED_LIKES = `
  select target.member_id as "memberId", received.from_id as "toId"
  from swipes received join dating_profiles target on target.id = received.to_id
  where received.liked and target.member_id = any($memberIds)
    and not exists (select from swipes where from_id = target.id and to_id = received.from_id)`;

/** Returns `[eastKm, northKm]` in the half-plane west of the centre, which is inland. */
function getOffset(index) {
  const distanceKm = DISTANCE_GROWTH_FACTOR ** index;
  return [-distanceKm * Math.abs(Math.cos(index)), distanceKm * Math.sin(index)];
}

/** Creates the profile of `dater` for `memberId`, with two or three photos, unless one exists. Returns its id. */
async function ensureProfile(ctx, { memberId, dater, position, index }) {
  const existing = await findDatingProfile(ctx, memberId);
  if (existing) return existing.id;

  const poseIndexes = index % 2 === 0 ? [index, index + 1, index + 2] : [index, index + 1];
  const uploads = poseIndexes.map((poseIndex) => uploadDrawing(ctx, memberId, drawPortrait(dater, poseIndex)));
  const created = await saveDatingProfile(ctx, memberId, {
    name: dater.name,
    bio: dater.bio,
    gender: dater.gender,
    birthDate: `${ctx.clock.now().getUTCFullYear() - dater.age}-01-01`,
    photoIds: await Promise.all(uploads),
    interestedIn: GENDERS,
    maxKm: dater === LOGIN_DATER ? 25 : DATING_LIMITS.distanceKm,
    ...position,
  });
  return created.id;
}

/** Sends each like. A rejection is expected when its target has paused or blocked, and is ignored. */
const sendLikes = (ctx, likes) =>
  Promise.allSettled(likes.map(({ memberId, toId }) => saveSwipe(ctx, memberId, { toId, liked: true })));

/**
 * Gives some residents dating profiles. One in three already likes the demo dater, and two in three return any like.
 * @type {import('./index.js').Seeder}
 */
export async function seedDating(ctx, { at, logins, residents }) {
  const daterIds = residents.slice(0, RESIDENT_DATERS.length);
  const [loginProfileId] = await Promise.all([
    ensureProfile(ctx, { memberId: logins.dater, dater: LOGIN_DATER, position: at(0, 0), index: 2 }),
    ...RESIDENT_DATERS.map((dater, index) =>
      ensureProfile(ctx, { memberId: daterIds[index], dater, position: at(...getOffset(index)), index }),
    ),
  ]);

  const admirerIds = daterIds.filter((_, index) => index % 3 === 0);
  await sendLikes(
    ctx,
    admirerIds.map((memberId) => ({ memberId, toId: loginProfileId })),
  );

  const responderIds = daterIds.filter((_, index) => index % 3 !== 2);
  const returnLikes = async () =>
    sendLikes(ctx, await ctx.db.rows(SELECT_UNANSWERED_LIKES, { memberIds: responderIds }));

  let pendingPoll;
  const timer = setInterval(() => {
    pendingPoll = returnLikes().catch((error) => ctx.log.warn({ error }, 'demo likes failed'));
  }, POLL_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await pendingPoll;
  };
}

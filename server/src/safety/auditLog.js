import { findPageBySeq } from './paging.js';
import { excludeModerator } from './moderators.js';
import { presentAction } from './presenter.js';

export async function recordAction({ models, clock }, entry, transaction) {
  await models.ModerationAction.create({ ...entry, createdAt: clock.now() }, { transaction });
}

/** Lists the moderators' actions, newest first. */
export async function listActions({ models }, moderatorId, { cursor }) {
  const { rows, next } = await findPageBySeq(models.ModerationAction, {
    cursor,
    direction: 'DESC',
    where: { memberId: excludeModerator(moderatorId) },
    include: { association: 'moderator', attributes: ['handle'] },
  });
  return { items: rows.map(presentAction), next };
}

import { Op } from 'sequelize';

/** Whether the viewer scanned this person's code a short while ago. It works one way only. */
export async function wasIntroduced({ models, clock }, viewerId, personId, transaction) {
  const where = { viewerId, personId, expiresAt: { [Op.gt]: clock.now() } };
  return (await models.Introduction.count({ where, transaction })) > 0;
}

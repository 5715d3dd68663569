import { before, DAY } from '@pinfolk/common/time';
import { Op } from 'sequelize';
import { tooMany } from '../errors.js';

/**
 * Records one use, or throws 429 when the member has `quota.limit` uses in the last 24 hours. Unlike `ctx.limiter`, the
 * window is rolling, follows `ctx.clock`, and counts nothing when `transaction` rolls back.
 * @param {{ name: string, limit: number, message: string }} quota
 */
export async function consumeDailyQuota({ db, clock, models }, quota, memberId, transaction) {
  await db.lock(`quota:${quota.name}:${memberId}`, transaction);
  const now = clock.now();
  const windowStart = before(now, DAY);
  const uses = await models.QuotaUse.findAll({
    where: { memberId, quotaName: quota.name, usedAt: { [Op.gt]: windowStart } },
    order: ['usedAt'],
    transaction,
  });
  if (uses.length >= quota.limit) throw tooMany(quota.message, uses[0].usedAt - windowStart);
  await models.QuotaUse.create({ memberId, quotaName: quota.name, usedAt: now }, { transaction });
}

export const deleteExpiredQuotaUses = ({ models, clock }) =>
  models.QuotaUse.destroy({ where: { usedAt: { [Op.lte]: before(clock.now(), DAY) } } });

import { Op } from 'sequelize';

/** Returns `ended` as soon as `endAt` has passed, whether or not `endPastEvents` has stored it. */
export const getEventStatus = ({ clock }, { status, endAt }) =>
  status === 'published' && endAt <= clock.now() ? 'ended' : status;

export const endPastEvents = ({ models, clock }) =>
  models.Event.update({ status: 'ended' }, { where: { status: 'published', endAt: { [Op.lte]: clock.now() } } });

import { Op } from 'sequelize';

/** An event has ended from the moment that its time is up, whether or not the sweep has stored that. */
export const statusOf = ({ clock }, { status, endAt }) =>
  status === 'published' && endAt <= clock.now() ? 'ended' : status;

/** The condition for events that are published and not yet over. */
export const upcoming = ({ clock }) => ({ status: 'published', endAt: { [Op.gt]: clock.now() } });

export const endPastEvents = ({ models, clock }) =>
  models.Event.update({ status: 'ended' }, { where: { status: 'published', endAt: { [Op.lte]: clock.now() } } });

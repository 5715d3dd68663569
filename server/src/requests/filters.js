// Sequelize `where` clauses on ChatRequest.
import { Op } from 'sequelize';

export const whereMember = (memberId) => ({ [Op.or]: [{ fromId: memberId }, { toId: memberId }] });

export const whereBetween = (memberIds) => ({ fromId: memberIds, toId: memberIds });

/** Excludes a request past `expiresAt` even when the sweep has not updated its status yet. */
export const wherePending = ({ clock }) => ({ status: 'pending', expiresAt: { [Op.gt]: clock.now() } });

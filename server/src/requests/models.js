import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BLOB, DATE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('ChatRequest', {
    id: randomId(),
    fromId: UUID,
    toId: UUID,
    source: TEXT,
    note: BLOB,
    status: TEXT,
    createdAt: DATE,
    expiresAt: DATE,
    settledAt: DATE,
  });

  sequelize.define('QuotaUse', { id: randomId(), memberId: UUID, quotaName: TEXT, usedAt: DATE });
}

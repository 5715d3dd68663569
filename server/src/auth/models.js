import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BLOB, DATE, SMALLINT, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('SignInCode', {
    id: randomId(),
    contactHash: BLOB,
    askerHash: BLOB,
    codeHash: BLOB,
    tries: SMALLINT,
    expiresAt: DATE,
  });

  sequelize.define('Session', { id: randomId(), memberId: UUID, refreshedAt: DATE });

  sequelize.define('TokenPair', {
    id: randomId(),
    sessionId: UUID,
    parentId: UUID,
    accessHash: TEXT,
    accessExpiresAt: DATE,
    refreshHash: TEXT,
  });
}

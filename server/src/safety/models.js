import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BLOB, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const Suspension = sequelize.define('Suspension', {
    id: randomId(),
    seq: INTEGER,
    memberId: UUID,
    contactHash: BLOB,
    reason: TEXT,
    createdAt: DATE,
  });

  const Report = sequelize.define(
    'Report',
    {
      id: randomId(),
      seq: INTEGER,
      kind: TEXT,
      reason: TEXT,
      targetId: UUID,
      ownerId: UUID,
      reporterId: UUID,
      suspensionId: UUID,
      fingerprint: BLOB,
      sealedEvidence: BLOB,
      sealedImages: BLOB,
      createdAt: DATE,
    },
    { defaultScope: { attributes: { exclude: ['sealedImages'] } } },
  );

  const ModerationAction = sequelize.define('ModerationAction', {
    id: randomId(),
    seq: INTEGER,
    action: TEXT,
    kind: TEXT,
    reason: TEXT,
    suspensionId: UUID,
    memberId: UUID,
    moderatorId: UUID,
    createdAt: DATE,
  });

  Suspension.hasMany(Report, { as: 'reports', foreignKey: 'suspensionId' });
  ModerationAction.belongsTo(sequelize.models.Member, { as: 'moderator', foreignKey: 'moderatorId' });
}

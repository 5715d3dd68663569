import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, JSONB, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('Block', {
    id: randomId(),
    blockerId: UUID,
    blockedId: UUID,
    source: TEXT,
    face: JSONB,
    createdAt: DATE,
  });
}

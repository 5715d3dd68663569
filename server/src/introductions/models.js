import { DataTypes } from 'sequelize';

const { DATE, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('Introduction', {
    viewerId: { type: UUID, primaryKey: true },
    personId: { type: UUID, primaryKey: true },
    expiresAt: DATE,
  });
}

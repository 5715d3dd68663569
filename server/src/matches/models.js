import { DataTypes } from 'sequelize';

export function defineModels(sequelize) {
  sequelize.define('UnseenMatch', {
    memberId: { type: DataTypes.UUID, primaryKey: true },
    conversationId: { type: DataTypes.UUID, primaryKey: true },
  });
}

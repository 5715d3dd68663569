import { DataTypes } from 'sequelize';

const { BOOLEAN, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('AlertSettings', {
    memberId: { type: UUID, primaryKey: true },
    messages: BOOLEAN,
    requests: BOOLEAN,
    matches: BOOLEAN,
    reminders: BOOLEAN,
    unreadEmail: BOOLEAN,
  });
}

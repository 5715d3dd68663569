import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

export function defineModels(sequelize) {
  const Guest = sequelize.define('Guest', { id: randomId(), eventId: DataTypes.UUID, memberId: DataTypes.UUID });

  Guest.belongsTo(sequelize.models.Event, { as: 'event', foreignKey: 'eventId' });
}

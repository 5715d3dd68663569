import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define('Announcement', {
    id: randomId(),
    eventId: UUID,
    organiserId: UUID,
    text: TEXT,
    recipientCount: INTEGER,
    sentAt: DATE,
  });
}

import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const { Member } = sequelize.models;

  const DoorStaff = sequelize.define(
    'DoorStaff',
    { id: randomId(), eventId: UUID, tokenHash: TEXT, expiresAt: DATE, memberId: UUID, joinedAt: DATE },
    { tableName: 'door_staff' },
  );

  const Scan = sequelize.define('Scan', {
    ticketId: { type: UUID, primaryKey: true },
    scanId: { type: UUID, primaryKey: true },
    eventId: UUID,
    scannedBy: UUID,
    scannedAt: DATE,
    offline: BOOLEAN,
    result: TEXT,
    admitted: BOOLEAN,
    conflict: BOOLEAN,
  });

  DoorStaff.belongsTo(Member, { as: 'member', foreignKey: 'memberId' });
  Scan.belongsTo(Member, { as: 'scanner', foreignKey: 'scannedBy' });
}

import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, DOUBLE, INTEGER, SMALLINT, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const Event = sequelize.define('Event', {
    id: randomId(),
    organiserId: UUID,
    title: TEXT,
    description: TEXT,
    coverId: UUID,
    mode: TEXT,
    startAt: DATE,
    endAt: DATE,
    tz: TEXT,
    venueName: TEXT,
    lat: DOUBLE,
    lng: DOUBLE,
    joinUrl: TEXT,
    capacity: INTEGER,
    currency: TEXT,
    status: TEXT,
    revision: INTEGER,
    removedAt: DATE,
    createdAt: DATE,
  });

  const TicketType = sequelize.define('TicketType', {
    id: randomId(),
    eventId: UUID,
    name: TEXT,
    priceMinor: INTEGER,
    quantity: INTEGER,
    salesStart: DATE,
    salesEnd: DATE,
    position: SMALLINT,
  });

  Event.belongsTo(sequelize.models.Image, { as: 'cover', foreignKey: 'coverId' });
  Event.belongsTo(sequelize.models.Member, { as: 'organiser', foreignKey: 'organiserId' });
  Event.hasMany(TicketType, { as: 'ticketTypes', foreignKey: 'eventId' });

  // The associations that presenter.js reads.
  Event.addScope('withCover', { include: [{ association: 'cover', attributes: ['address'] }] });
  Event.addScope('whole', {
    include: [
      { association: 'cover', attributes: ['address'] },
      { association: 'organiser', attributes: ['id', 'handle', 'suspendedAt'] },
      { association: 'ticketTypes' },
    ],
    order: [['ticketTypes', 'position']],
  });
}

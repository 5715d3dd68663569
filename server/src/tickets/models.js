import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const { Event, TicketType } = sequelize.models;

  const Ticket = sequelize.define('Ticket', {
    id: randomId(),
    orderId: UUID,
    eventId: UUID,
    ticketTypeId: UUID,
    holderId: UUID,
    holderName: TEXT,
    code: TEXT,
    reference: TEXT,
    status: TEXT,
    checkedInAt: DATE,
    createdAt: DATE,
  });

  Ticket.belongsTo(Event, { as: 'event', foreignKey: 'eventId' });
  Ticket.belongsTo(TicketType, { as: 'type', foreignKey: 'ticketTypeId' });

  // The `whole` scope loads every field that `presentTicket` reads.
  const refundState = sequelize.literal('(select refund_state from orders where orders.id = "Ticket".order_id)');
  Ticket.addScope('whole', {
    attributes: { include: [[refundState, 'refundState']] },
    include: [
      { association: 'type', attributes: ['name'] },
      { model: Event.scope('withCover'), as: 'event', required: true, attributes: { exclude: ['description'] } },
    ],
  });
}

import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const Order = sequelize.define('Order', {
    id: randomId(),
    eventId: UUID,
    buyerId: UUID,
    holderName: TEXT,
    lines: JSONB,
    totalMinor: INTEGER,
    currency: TEXT,
    status: TEXT,
    createdAt: DATE,
    heldUntil: DATE,
    paidAt: DATE,

    payee: TEXT,
    accountId: UUID,
    paypalOrderId: TEXT,
    approveUrl: TEXT,

    paymentState: TEXT,
    captureRequestId: UUID,
    captureAttemptCount: INTEGER,
    captureAttemptedAt: DATE,
    captureId: TEXT,

    refundState: TEXT,
    refundReason: TEXT,
    refundRequestId: UUID,
    refundId: TEXT,
    refundedMinor: INTEGER,

    checkAt: DATE,
    checkCount: INTEGER,
  });

  Order.belongsTo(sequelize.models.Event, { as: 'event', foreignKey: 'eventId' });
  Order.belongsTo(sequelize.models.PayPalAccount, { as: 'account', foreignKey: 'accountId' });
}

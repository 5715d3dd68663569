import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BIGINT, BLOB, DATE, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  sequelize.define(
    'PayPalAccount',
    { id: randomId(), organiserId: UUID, clientId: TEXT, secret: BLOB, connectedAt: DATE },
    { tableName: 'paypal_accounts' },
  );

  sequelize.define('Payout', { id: randomId(), organiserId: UUID, amountMinor: BIGINT, currency: TEXT, paidAt: DATE });
}

import { DataTypes } from 'sequelize';
import { randomId } from '../db/columns.js';

const { BLOB, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineModels(sequelize) {
  const Conversation = sequelize.define('Conversation', {
    id: randomId(),
    source: TEXT,
    lowId: UUID,
    highId: UUID,
    lastSeq: INTEGER,
    activeAt: DATE,
    endedAt: DATE,
  });

  const Participant = sequelize.define('Participant', {
    conversationId: { type: UUID, primaryKey: true },
    memberId: { type: UUID, primaryKey: true },
    peerId: UUID,
    note: BLOB,
    reveal: JSONB,
  });

  sequelize.define('Message', {
    conversationId: { type: UUID, primaryKey: true },
    seq: { type: INTEGER, primaryKey: true },
    // Sequelize requires an attribute named `id` to be the primary key.
    messageId: { type: UUID, field: 'id' },
    senderId: UUID,
    clientId: UUID,
    body: BLOB,
    sentAt: DATE,
    deliveredAt: DATE,
    readAt: DATE,
  });

  Participant.belongsTo(Conversation, { as: 'conversation', foreignKey: 'conversationId' });
}

/** The attributes of `Message` as an SQL select list, for a relation named `messages`. */
export const MESSAGE_COLUMNS = `
  messages.conversation_id as "conversationId", seq, messages.id as "messageId", sender_id as "senderId",
  client_id as "clientId", body, sent_at as "sentAt", delivered_at as "deliveredAt", read_at as "readAt"`;

import { withdrawFromConversations } from './conversations.js';
import { exportChats, listDeletionNotices } from './memberData.js';
import { defineModels } from './models.js';
import { reportableChat } from './reportable.js';
import { routes, socketEvents } from './routes.js';
import { emitToLocalSockets } from './sending.js';

/** @type {import('../features.js').Feature} */
export const chat = {
  defineModels,
  routes,
  socketEvents,
  signals: { messageStored: emitToLocalSockets },
  reportable: { chat: reportableChat },
  exportData: exportChats,
  deletionNotices: listDeletionNotices,
  onDelete: withdrawFromConversations,
  onSuspend: withdrawFromConversations,
};

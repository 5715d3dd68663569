import { HOUR } from '@pinfolk/common/time';
import { route } from '../http/route.js';
import { deleteAccount, listDeletionNotices } from './deletion.js';
import { exportAccount } from './exportAccount.js';

const EXPORT_LIMIT = {
  name: 'exports',
  count: 10,
  per: HOUR,
  message: 'You can export 10 times an hour. Try again later.',
};

// Suspension does not remove the right to export or delete one's data.
export const routes = [
  route('GET /me/export', { whileSuspended: true, limit: EXPORT_LIMIT }, (ctx, { memberId }) =>
    exportAccount(ctx, memberId),
  ),

  route('GET /me/deletion', { whileSuspended: true }, (ctx, { memberId }) => listDeletionNotices(ctx, memberId)),

  route('DELETE /me', { whileSuspended: true }, (ctx, { memberId }) => deleteAccount(ctx, memberId)),
];

import { blockSchema } from '@pinfolk/common/schemas/chat';
import { pageQuery } from '@pinfolk/common/schemas/paging';
import { route } from '../http/route.js';
import { createBlock, deleteBlock, listBlocks } from './blocking.js';

export const routes = [
  route('POST /blocks', { body: blockSchema }, (ctx, { memberId, body }) => createBlock(ctx, memberId, body)),

  route('GET /blocks', { query: pageQuery }, (ctx, { memberId, query }) => listBlocks(ctx, memberId, query.cursor)),

  route('DELETE /blocks/:id', {}, (ctx, { memberId, params }) => deleteBlock(ctx, memberId, params.id)),
];

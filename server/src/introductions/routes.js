import { scannedCodeSchema } from '@pinfolk/common/schemas/introductions';
import { route } from '../http/route.js';
import { issueCode } from './codes.js';
import { createIntroduction } from './introductions.js';

export const routes = [
  route('POST /introductions/code', {}, (ctx, { memberId }) => issueCode(ctx, memberId)),

  route('POST /introductions', { body: scannedCodeSchema }, (ctx, { memberId, body }) =>
    createIntroduction(ctx, memberId, body.code),
  ),
];

import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseInput } from '@pinfolk/server/errors';
import { answerError } from '@pinfolk/server/http/answerError';
import express from 'express';
import { z } from 'zod';
import { listDemoLogins } from './demo/logins.js';
import { runSweeps } from './settle.js';
import { createStreetMapRouter } from './streetMap.js';

const QR_READER_FOLDER = dirname(fileURLToPath(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));

const inboxQuery = z.object({ to: z.string().optional() });
const clockBody = z.object({ advanceSeconds: z.number().min(0).max(1e9) });

/** What the dev server adds under /dev. */
export const devRoutes = (ctx, inbox) =>
  express
    .Router()
    .get('/inbox', async (request, response) => {
      response.json({ items: await inbox.read(parseInput(inboxQuery, request.query).to) });
    })
    .get('/logins', async (request, response) => response.json({ items: await listDemoLogins(ctx) }))
    .get('/clock', (request, response) => response.json({ now: ctx.clock.now() }))
    .post('/clock', express.json(), async (request, response) => {
      await ctx.clock.advance(parseInput(clockBody, request.body).advanceSeconds);
      await runSweeps(ctx);
      response.json({ now: ctx.clock.now() });
    })
    .use('/map', createStreetMapRouter())
    .use('/qr-reader', express.static(QR_READER_FOLDER))
    .use(answerError(ctx.log));

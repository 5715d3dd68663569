import { promisify } from 'node:util';
import { LIMITS } from '@pinfolk/common/limits';
import { id } from '@pinfolk/common/schemas/fields';
import express from 'express';
import helmet from 'helmet';
import { invalid, notFound, parseInput } from '../errors.js';
import { answerError } from './answerError.js';
import { bearerToken } from './bearerToken.js';
import { logRequests } from './logRequests.js';
import { networkOf } from './networkOf.js';

const parseJsonBody = promisify(express.json({ limit: LIMITS.jsonBytes }));

async function readJson(request, response) {
  await parseJsonBody(request, response);
  // The parser skips other content types, so a PATCH would report success and change nothing.
  if (request.body === undefined && Number(request.get('Content-Length')) > 0) {
    throw invalid({ body: 'Send the request as application/json' });
  }
  return request.body;
}

function readParams(params) {
  const entries = Object.entries(params).map(([name, value]) => {
    if (name !== 'id' && !name.endsWith('Id')) return [name, value];
    const { success, data } = id.safeParse(value);
    if (!success) throw notFound();
    return [name, data];
  });
  return Object.fromEntries(entries);
}

/** Every request goes the same way: authenticate, limit, validate, then the handler. */
const serve = (ctx, route, authenticate) => async (request, response) => {
  const { memberId } = route.public ? {} : await authenticate(ctx, bearerToken(request.headers), route);
  if (route.limit) await ctx.limiter.spend(route.limit, memberId ?? networkOf(request));
  const result = await route.handle(ctx, {
    memberId,
    params: readParams(request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, await readJson(request, response)),
    request,
    response,
  });
  if (response.headersSent) return;
  if (result === undefined) response.status(204).end();
  else response.json(result);
};

/**
 * The Express app that serves the features' routes.
 * @param {import('../createServer.js').Context} ctx
 * @param {typeof import('../auth/authenticate.js').authenticate} authenticate
 */
export function createApi(ctx, authenticate) {
  const api = express();
  api.set('trust proxy', ctx.settings.TRUST_PROXY ?? false);
  api.disable('etag').disable('x-powered-by');
  api.use(logRequests(ctx.log), helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  api.use((request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // Phones' clocks can be wrong, so the app counts down by this one.
    response.setHeader('X-Server-Time', ctx.clock.now().getTime());
    next();
  });
  for (const route of ctx.features.flatMap((feature) => feature.routes ?? [])) {
    api[route.method.toLowerCase()](route.path, serve(ctx, route, authenticate));
  }
  api.use(() => {
    throw notFound();
  });
  api.use(answerError(ctx.log));
  return api;
}

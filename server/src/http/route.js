/**
 * What a handler is told about a request, once it is allowed and valid.
 * @typedef {object} Call
 * @property {string} [memberId] The caller. Absent on a public route.
 * @property {Record<string, string>} params Those named `id` or ending in `Id` are known to be UUIDs.
 * @property {any} [query]
 * @property {any} [body]
 * @property {import('express').Request} request
 * @property {import('express').Response} response For a handler that answers with something other than JSON.
 */

/**
 * @typedef {object} RouteOptions
 * @property {boolean} [public] Served with no token.
 * @property {boolean} [whileSuspended] Served to a suspended member too.
 * @property {import('./limiter.js').Limit} [limit] Counted by member, or by network address on a public route.
 * @property {import('zod').ZodType} [query]
 * @property {import('zod').ZodType} [body]
 */

/**
 * Describes a route. What the handler returns is sent as JSON, and nothing at all is a 204.
 * @param {string} signature Such as `POST /events/:id/publish`.
 * @param {RouteOptions} options
 * @param {(ctx: import('../createServer.js').Context, call: Call) => unknown} handle
 */
export function route(signature, options, handle) {
  const [method, path] = signature.split(' ');
  return { signature, method, path, ...options, handle };
}

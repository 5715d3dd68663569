/** A refusal that is the caller's to see: a stable code, and a message fit for a toast. */
export class Refusal extends Error {
  /** @param {{ fields?: Record<string, string>, retryAfterSeconds?: number }} [details] */
  constructor(status, code, message, { fields, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, retryAfterSeconds });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** @param {Record<string, string>} fields A message for each bad field, by dotted path, such as `links.0.url`. */
export const invalid = (fields) => new Refusal(400, 'invalid_input', Object.values(fields)[0], { fields });

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again');

export const forbidden = (code, message) => new Refusal(403, code, message);

export const notFound = (message = 'We could not find that') => new Refusal(404, 'not_found', message);

export const conflict = (code, message) => new Refusal(409, code, message);

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const tooMany = (message, retryAfterMs) =>
  new Refusal(429, 'too_many', message, { retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / 1000)) });

export const upstreamDown = (code, message) => new Refusal(502, code, message);

/** Parses `input` with a zod schema, or refuses it with the first problem of each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const fields = {};
  for (const { path, message } of result.error.issues.slice(0, 50)) fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

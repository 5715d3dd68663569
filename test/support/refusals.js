import assert from 'node:assert/strict';

/** Asserts that `call` is refused as bad input, with a message for `field` that matches `messagePattern`. */
export const assertInvalid = (call, field, messagePattern = /./) =>
  assert.rejects(call, ({ status, fields }) => {
    assert.equal(status, 400);
    assert.ok(field in fields, `Expected a message for ${field}, and got ${JSON.stringify(fields)}`);
    assert.match(fields[field], messagePattern);
    return true;
  });

/** How calls made together ended, counted by status: `{ 200: 10, 409: 30 }`. */
export async function countStatuses(calls) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(calls)) {
    const status = reason ? reason.status : 200;
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

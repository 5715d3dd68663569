import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

/** A value to plant where it should stay private. It is valid as a name, a link name or part of an email address. */
export const marker = (label) => `${label}${randomBytes(5).toString('hex')}`.toLowerCase();

/** Returns every row as a backup would hold it, except the read-only `towns` table, which is large. */
export async function dumpDatabase({ ctx: { db } }) {
  const tables = await db.rows(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'towns'`);
  const rows = await db.rows(
    tables.map(({ name }) => `select '${name} ' || t::text as line from ${name} t`).join(' union all '),
  );
  return rows.map((row) => row.line);
}

/**
 * Asserts that no marker is in any of the texts, plainly or as the hex that PostgreSQL prints for bytes.
 * @param {string[]} texts A client's `seen`, a server's `logs`, or a dump.
 */
export function assertAbsent(texts, markers) {
  assert.ok(texts.length > 0, 'There is nothing to search');
  for (const planted of markers) {
    const hex = Buffer.from(planted).toString('hex');
    const leak = texts.find((text) => text?.includes(planted) || text?.includes(hex));
    assert.ok(!leak, `"${planted}" leaked in ${leak?.slice(0, 500)}`);
  }
}

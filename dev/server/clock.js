import { SECOND } from '@pinfolk/common/time';
import { isOutage } from '@pinfolk/server/db/outage';
import { createDevTables } from './devTables.js';

const FOLLOW_EVERY_MS = 200;

/** A clock that can be moved forward. Its offset is in the database, so it survives a restart. */
export async function startMovableClock(db) {
  await createDevTables(
    db,
    `create table if not exists dev.clock (only_row boolean primary key, offset_ms float8 not null);
     insert into dev.clock values (true, 0) on conflict do nothing`,
  );

  let offsetMs = 0;
  async function adopt(sql, bind) {
    const [row] = await db.rows(sql, bind);
    offsetMs = Math.max(offsetMs, row.offset_ms);
  }

  // Another server on this database may move the clock.
  const follow = () =>
    adopt('select offset_ms from dev.clock').catch((error) => {
      if (!isOutage(error)) throw error;
    });
  let following = await follow();
  const timer = setInterval(() => (following = follow()), FOLLOW_EVERY_MS);

  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (seconds) =>
      adopt('update dev.clock set offset_ms = offset_ms + $ms returning *', { ms: seconds * SECOND }),
    async stop() {
      clearInterval(timer);
      await following;
    },
  };
}

import pg from 'pg';

/** A small pool for a library that listens to PostgreSQL itself. It survives dropped connections. */
export function openPool({ settings, log }, max) {
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL, max, keepAlive: true });
  const report = (error) => log.warn({ error }, 'database connection lost');
  return pool.on('error', report).on('connect', (client) => client.on('error', report));
}

import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Umzug } from 'umzug';

/**
 * Brings the database up to date, wholly or not at all. Servers that start together take turns.
 * A migration is an SQL file, or a module that exports `up(db, transaction)`.
 * @param {import('./database.js').Database} db
 * @param {string} url The same database, for the job queue, which migrates its own tables.
 */
export function migrate(db, url) {
  return db.transaction(async (transaction) => {
    const run = (sql, bind) => db.rows(sql, bind, transaction);
    const apply = async (path) =>
      path.endsWith('.sql')
        ? db.sequelize.query(await readFile(path, 'utf8'), { transaction })
        : (await import(pathToFileURL(path))).up(db, transaction);

    await db.lock('migrations', transaction);
    await migrateJobQueue({ connectionString: url });
    await run('create table if not exists migrations (name text primary key)');
    await new Umzug({
      migrations: {
        glob: ['migrations/*.{sql,js}', { cwd: import.meta.dirname }],
        resolve: ({ name, path }) => ({ name, up: () => apply(path) }),
      },
      storage: {
        executed: async () => (await run('select name from migrations')).map((row) => row.name),
        logMigration: ({ name }) => run('insert into migrations values ($name)', { name }),
        unlogMigration: ({ name }) => run('delete from migrations where name = $name', { name }),
      },
    }).up();
  });
}

import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/pinfolk_dev';

const nameIn = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same PostgreSQL server. */
export const siblingDatabase = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

function adviceFor(error, url) {
  const { host, username } = new URL(url);
  const setIt = 'set DATABASE_URL (the README shows the usual addresses)';
  if (error.code === '42501') return `PostgreSQL will not let "${username}" do that. Grant it CREATEDB, or ${setIt}.`;
  if (error.code?.startsWith('E')) return `PostgreSQL is not answering at ${host}. Start it, or ${setIt}.`;
  return `PostgreSQL at ${host} refused "${username}": ${error.message}. Check the login, or ${setIt}.`;
}

async function onServer(url, work) {
  const client = new pg.Client({ connectionString: siblingDatabase(url, 'postgres'), connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    throw new Error(adviceFor(error, url), { cause: error });
  } finally {
    await client.end();
  }
}

/** Creates the database at `url` if it is missing: empty, or as a copy of the one at `templateUrl`. */
export const ensureDatabase = (url, templateUrl) =>
  onServer(url, async (client) => {
    const name = nameIn(url);
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    if ((await client.query('select from pg_database where datname = $1', [name])).rowCount > 0) return;
    const template = templateUrl ? pg.escapeIdentifier(nameIn(templateUrl)) : 'template0';
    await client.query(`create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`);
  });

export const dropDatabase = (url) =>
  onServer(url, (client) => client.query(`drop database if exists ${pg.escapeIdentifier(nameIn(url))} with (force)`));

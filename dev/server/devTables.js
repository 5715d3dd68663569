/** Creates a stand-in's tables. They live in the `dev` schema, so that servers which share a database share them too. */
export const createDevTables = (db, sql) =>
  db.transaction(async (transaction) => {
    await db.lock('dev tables', transaction);
    await db.sequelize.query(`create schema if not exists dev; ${sql}`, { transaction });
  });

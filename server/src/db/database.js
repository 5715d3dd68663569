import { QueryTypes, Sequelize } from 'sequelize';

/** @typedef {ReturnType<typeof openDatabase>} Database */

/**
 * Connects to PostgreSQL and defines the features' models.
 * @param {string} url
 * @param {import('../features.js').Feature[]} features
 */
export function openDatabase(url, features = []) {
  const sequelize = new Sequelize(url, {
    logging: false,
    pool: { max: 12, acquire: 15_000, idle: 60_000 },
    // Our queries are short, and compiling one takes longer than running it.
    dialectOptions: { connectionTimeoutMillis: 5000, keepAlive: true, options: '-c jit=off' },
    // Times come from the clock that the server was given, so Sequelize must not stamp its own.
    define: { underscored: true, timestamps: false },
  });
  for (const feature of features) feature.defineModels?.(sequelize);

  const effectsOf = new WeakMap();

  return {
    sequelize,

    /** Runs SQL with bound `$name` values and gives its rows. */
    rows: (sql, bind, transaction) => sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),

    /** Runs `work` in one transaction, and then whatever it left for `afterCommit`. */
    async transaction(work) {
      const effects = [];
      const result = await sequelize.transaction((transaction) => {
        effectsOf.set(transaction, effects);
        return work(transaction);
      });
      for (const effect of effects) await effect();
      return result;
    },

    /** Unlike Sequelize's own hook, this one does not fire when the commit fails. */
    afterCommit(transaction, effect) {
      effectsOf.get(transaction).push(effect);
    },

    /** Makes transactions that lock the same name take turns, where there is no row to lock yet. */
    async lock(name, transaction) {
      await sequelize.query('select pg_advisory_xact_lock(hashtextextended($name, 0))', {
        bind: { name },
        transaction,
      });
    },

    close: () => sequelize.close(),
  };
}

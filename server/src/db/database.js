import { QueryTypes, Sequelize } from 'sequelize';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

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

  const effectsByTransaction = new WeakMap();

  /**
   * Runs `work` in one transaction, and then the effects that it passed to `afterCommit`. If PostgreSQL aborts it to
   * break a deadlock, `work` runs again. Lock order prevents most deadlocks, but not those among the locks that
   * foreign keys and cascading deletes take.
   */
  async function runTransaction(work, attemptCount = 1) {
    const effects = [];
    let result;
    try {
      result = await sequelize.transaction((transaction) => {
        effectsByTransaction.set(transaction, effects);
        return work(transaction);
      });
    } catch (error) {
      if (error.parent?.code !== DEADLOCK_DETECTED || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
      return runTransaction(work, attemptCount + 1);
    }
    for (const effect of effects) await effect();
    return result;
  }

  return {
    sequelize,

    /** Runs SQL with bound `$name` values and gives its rows. */
    rows: (sql, bind, transaction) => sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),

    transaction: runTransaction,

    /** Unlike Sequelize's own hook, this one does not fire when the commit fails. */
    afterCommit(transaction, effect) {
      effectsByTransaction.get(transaction).push(effect);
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

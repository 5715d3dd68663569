import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { systemClock } from './src/clock.js';
import { openDatabase } from './src/db/database.js';
import { migrate } from './src/db/migrate.js';
import { features } from './src/features.js';
import { runProgram } from './src/runProgram.js';
import { databaseSettings, readSettings } from './src/settings.js';

const commands = new Map(features.flatMap((feature) => Object.entries(feature.commands ?? {})));

const usage = [
  'Usage: npm run admin -- <command>',
  ...[...commands.values()].map((command) => `\n  ${command.usage}\n      ${command.summary}`),
].join('\n');

await runProgram(async () => {
  const [name, ...args] = process.argv.slice(2);
  const command = commands.get(name);
  if (!command) throw new Error(usage);
  const { positionals, values } = parseArgs({ args, options: command.options, allowPositionals: true });

  dotenv.config({ quiet: true });
  const { DATABASE_URL } = readSettings(process.env, databaseSettings);
  const db = openDatabase(DATABASE_URL, features);
  try {
    await migrate(db, DATABASE_URL);
    const ctx = { db, models: db.sequelize.models, clock: systemClock };
    await command.run(ctx, { args: positionals, options: values, print: console.log });
  } finally {
    await db.close();
  }
});

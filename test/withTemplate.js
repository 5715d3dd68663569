// Runs a test command with a migrated template database, which each test server copies in place of migrating its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dropDatabase, ensureDatabase } from '@pinfolk/dev-server/database';
import { openDatabase } from '@pinfolk/server/db/database';
import { migrate } from '@pinfolk/server/db/migrate';
import { features } from '@pinfolk/server/features';
import { runProgram } from '@pinfolk/server/runProgram';
import { scratchDatabaseUrl } from './support/scratchDatabase.js';

await runProgram(async () => {
  const url = scratchDatabaseUrl();
  await ensureDatabase(url);
  try {
    const db = openDatabase(url, features);
    await migrate(db, url).finally(() => db.close());
    const env = { ...process.env, TEST_TEMPLATE_URL: url };
    const tests = spawn(process.execPath, process.argv.slice(2), { stdio: 'inherit', env });
    process.on('SIGINT', () => tests.kill('SIGINT'));
    const [code] = await once(tests, 'exit');
    process.exitCode = code ?? 1;
  } finally {
    await dropDatabase(url);
  }
});

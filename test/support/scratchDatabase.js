import { randomBytes } from 'node:crypto';
import { DEV_DATABASE_URL, dropDatabase, ensureDatabase, siblingDatabase } from '@pinfolk/dev-server/database';

export const scratchDatabaseUrl = () =>
  siblingDatabase(DEV_DATABASE_URL, `pinfolk_test_${randomBytes(6).toString('hex')}`);

export async function createScratchDatabase() {
  const url = scratchDatabaseUrl();
  await ensureDatabase(url, process.env.TEST_TEMPLATE_URL);
  return { url, drop: () => dropDatabase(url) };
}

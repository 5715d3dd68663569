import { runProgram } from '@pinfolk/server/runProgram';
import { DEV_DATABASE_URL, dropDatabase } from './database.js';

await runProgram(async () => {
  await dropDatabase(DEV_DATABASE_URL);
  console.log('The dev database is gone. The next start makes it afresh.');
});

import { runProgram } from '@pinfolk/server/runProgram';
import { startForDeveloper } from './startForDeveloper.js';

await runProgram(async () => {
  const server = await startForDeveloper();
  console.log(`The Pinfolk dev server is at ${server.url}`);
  return server;
});

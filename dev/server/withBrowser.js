import { setTimeout as sleep } from 'node:timers/promises';
import { runProgram } from '@pinfolk/server/runProgram';
import getPort from 'get-port';
import { runExpo } from './expo.js';
import { startForDeveloper } from './startForDeveloper.js';

/** Waits for Expo, then asks for the page's script, so that the address opens at once when it is printed. */
async function buildApp(expo, appUrl) {
  let page;
  while (!page?.ok) {
    if (expo.exitCode !== null) throw new Error('Expo stopped before it could serve the app.');
    page = await fetch(appUrl).catch(() => sleep(300));
  }
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(script, appUrl))).arrayBuffer();
}

await runProgram(async () => {
  const server = await startForDeveloper();
  const port = await getPort({ port: 8081 });
  const appUrl = `http://localhost:${port}`;
  console.log('Building the app. The first time takes a minute or two.');
  const expo = runExpo('dev/browser', ['start', '--web', '--localhost', '--port', port], {
    env: { EXPO_PUBLIC_API_URL: server.url },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await buildApp(expo, appUrl);
  console.log(`\nOpen Pinfolk at ${appUrl}\n(Its server is at ${server.url}. Sign-in codes appear here.)\n`);
  return server;
});

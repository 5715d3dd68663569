import { networkInterfaces } from 'node:os';
import { runProgram } from '@pinfolk/server/runProgram';
import { runExpo } from './expo.js';
import { startForDeveloper } from './startForDeveloper.js';

function localNetworkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network that a phone could reach. Join one, or set DEV_HOST.');
  return found.address;
}

await runProgram(async () => {
  const host = process.env.DEV_HOST || localNetworkAddress();
  const server = await startForDeveloper({ ...process.env, HOST: '0.0.0.0', DEV_HOST: host });
  console.log(`The dev server is at ${server.url}. Anyone on this network can use it and read its sign-in codes.`);
  runExpo('dev/phone', ['start', '--dev-client', '--lan'], {
    env: { EXPO_PUBLIC_API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_UNSTABLE_HEADLESS: '0' },
  }).once('exit', (code) => process.exit(code ?? 0));
  return server;
});

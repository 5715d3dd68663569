import { openDemoTown } from './demo/index.js';
import { startDevServer } from './startDevServer.js';

/** The dev server as the `dev` commands run it: with the demo town, and with what it sends shown in the terminal. */
export const startForDeveloper = (environment = process.env) =>
  startDevServer({
    environment,
    onSend: ({ to, text }) => console.log(`To ${to}: ${text.split('\n')[0]}`),
    populate: environment.DEV_SEED === '0' ? undefined : (ctx) => openDemoTown(ctx, environment.DEV_TOWN_AT),
  });

import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { runExpo } from '@pinfolk/dev-server/expo';

export const APP_DIRECTORY = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));

/** Builds the browser entry into APP_DIRECTORY. */
export default async function exportApp() {
  const expo = runExpo('dev/browser', ['export', '--platform', 'web', '--no-minify'], {
    env: { EXPO_PUBLIC_API_URL: undefined },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error('The app did not build.');
}

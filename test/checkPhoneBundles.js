// Builds the iOS and Android bundles of the production entry, and checks what went into them.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { runExpo } from '@pinfolk/dev-server/expo';

const OUTPUT = new URL('../app/dist/', import.meta.url);
const NOT_FOR_PHONES =
  /^\/(dev|test|bench|server)\/|\/__tests__\/|node_modules\/(maplibre-gl|react-native-web|expo-dev-client)\//;

// Hermes's compiler has no build for Linux on Arm, and the check needs only the sources.
const expo = runExpo('app', ['export', '--source-maps', '--no-bytecode'], {
  env: { EXPO_PUBLIC_API_URL: 'https://pinfolk.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
});
assert.equal((await once(expo, 'exit'))[0], 0, 'The export failed');

const files = await readdir(OUTPUT, { recursive: true });
for (const platform of ['ios', 'android']) {
  const map = files.find((file) => file.includes(platform) && file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(new URL(map, OUTPUT)));
  assert.ok(sources.includes('/app/App.js'), 'The source map does not name files as this check expects');
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
  );
  console.log(`The ${platform} bundle builds from ${sources.length} files, none of them from dev/`);
}

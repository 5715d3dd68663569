import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Expo would otherwise call its own servers, and try to download its debugger.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Headless mode turns this on, and then warns about it.
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

/**
 * Runs Expo's command line until it ends or this process does.
 * @param {'app' | 'dev/browser' | 'dev/phone'} project
 */
export function runExpo(project, args, { env, stdio = 'inherit' } = {}) {
  const cwd = new URL(`../../${project}`, import.meta.url);
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    stdio,
    env: { ...SELF_CONTAINED, ...process.env, ...env },
  });
  process.once('exit', () => expo.kill());
  return expo;
}

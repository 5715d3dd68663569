import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';

/** Runs one of the project's entry points with these settings and no others. */
export function runEntry(path, environment, args = []) {
  const script = fileURLToPath(new URL(`../../${path}`, import.meta.url));
  // Run from this folder, so that a developer's own .env is not read.
  const child = spawn(process.execPath, [script, ...args], { cwd: import.meta.dirname, env: environment });
  const program = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (program.output += chunk));
  return program;
}

/**
 * A server in a process of its own, for a test that kills it or needs two.
 * @param {string} path Its entry point, such as `dev/server/index.js`.
 */
export async function startServerProcess(path, environment) {
  const PORT = environment.PORT ?? (await getPort());
  const program = runEntry(path, { DEV_SEED: '0', PUBLIC_URL: `http://localhost:${PORT}`, ...environment, PORT });
  await new Promise((resolve, reject) => {
    program.child.stdout.on('data', () => program.output.includes(`:${PORT}`) && resolve());
    program.exitCode.then(() => reject(new Error(program.output)));
  });

  return Object.assign(program, {
    url: `http://localhost:${PORT}`,
    stop(signal = 'SIGTERM') {
      program.child.kill(signal);
      return program.exitCode;
    },
  });
}

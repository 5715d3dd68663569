import pino from 'pino';

/** An error's message can quote a contact or a member's text, so only its kind and its place in the code are kept. */
const describeError = (error) => ({
  name: error.name,
  code: error.code ?? error.parent?.code ?? error.cause?.code,
  constraint: error.parent?.constraint,
  frames: error.stack?.match(/(?<=^ {4}at ).*/gm),
});

/**
 * Returns standard output with a buffer, which saves a system call on each request. The buffer is flushed on exit, so
 * only SIGKILL can lose the last 100 ms of lines.
 */
export const createBufferedStdout = () => pino.destination({ sync: false, minLength: 4096, periodicFlush: 100 });

/**
 * The server's log. Pass an error as `{ error }`.
 * @param {import('pino').DestinationStream} [destination] Standard output by default.
 */
export const createLog = (destination, level = 'info') =>
  pino({ level, serializers: { error: describeError } }, destination);

/**
 * Runs an entry point. A failure to start is one message with no stack, and a stop signal closes what was started.
 * @param {() => Promise<{ close: () => Promise<void> } | void>} start
 */
export async function runProgram(start) {
  try {
    const running = await start();
    if (!running) return;
    let closing;
    const stop = () => (closing ??= running.close().then(() => process.exit()));
    process.on('SIGTERM', stop).on('SIGINT', stop);
  } catch (error) {
    console.error(error.message || `${error.name}: ${error.parent?.code}`);
    process.exit(1);
  }
}

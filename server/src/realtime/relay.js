// Long enough for a busy server to send one NOTIFY in place of many, and too short for anyone to notice.
const GATHER_MS = 5;

/**
 * Gives a function that runs `handle(name, payload)` here at once, and soon after in every other server process.
 * Batches travel through PostgreSQL, so they are sealed.
 */
export function createRelay({ keys, log }, io, handle) {
  let waiting = [];

  io.on('relay', (sealed) => {
    try {
      const batch = JSON.parse(keys.open('relay', Buffer.from(sealed, 'base64')));
      for (const [name, payload] of batch) handle(name, payload);
    } catch (error) {
      log.error({ error }, 'could not open a live update from another process');
    }
  });

  function flush() {
    io.serverSideEmit('relay', keys.seal('relay', JSON.stringify(waiting)).toString('base64'));
    waiting = [];
  }

  return (name, payload) => {
    if (waiting.push([name, payload]) === 1) setTimeout(flush, GATHER_MS);
    handle(name, payload);
  };
}

import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startMailServer(port = 0) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      try {
        received.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
        done();
      } catch (error) {
        // `stream` fails when the sending process is killed during a message.
        done(error);
      }
    },
  });
  // A killed sender resets its connection, which would otherwise be an uncaught exception.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${smtp.server.address().port}`, received, close: () => smtp.close() };
}

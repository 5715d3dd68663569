import { once } from 'node:events';
import net from 'node:net';

/** Starts a TCP proxy on loopback. It refuses connections until `setTarget` is called. */
export async function startProxy() {
  const sockets = new Set();
  let state = 'down';
  let targetPort;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    source.on('data', (bytes) => state === 'up' && destination.write(bytes));
  }

  const proxy = net.createServer({ noDelay: true }, (client) => {
    if (state === 'down') return client.destroy();
    const upstream = net.connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    forwardData(client, upstream);
    return forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function resetConnections(nextState) {
    state = nextState;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://localhost:${proxy.address().port}`,
    setTarget(url) {
      targetPort = new URL(url).port;
      resetConnections('up');
    },
    drop: () => resetConnections('down'),
    /** Keeps connections open, and discards their data. */
    hang: () => void (state = 'hung'),
    restore: () => resetConnections('up'),
    close() {
      resetConnections('down');
      proxy.close();
    },
  };
}

import { once } from 'node:events';
import net from 'node:net';

/** A proxy between one phone and the server, so that a test can take that phone's signal away. */
export async function openSignal(serverUrl) {
  const connections = new Set();
  let state = 'up';

  function keep(socket, peer) {
    connections.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      connections.delete(socket);
      peer.end();
    });
    socket.on('data', (bytes) => state === 'up' && peer.write(bytes));
  }

  const proxy = net.createServer({ noDelay: true }, (phone) => {
    if (state === 'down') return phone.destroy();
    const server = net.connect({ host: '127.0.0.1', port: new URL(serverUrl).port, noDelay: true });
    keep(phone, server);
    return keep(server, phone);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function reset(next) {
    state = next;
    connections.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://localhost:${proxy.address().port}`,
    drop: () => reset('down'),
    /** Connections stay open, and nothing gets through. */
    hang: () => void (state = 'hung'),
    restore: () => reset('up'),
    close() {
      reset('down');
      proxy.close();
    },
  };
}

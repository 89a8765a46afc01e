import {once} from 'node:events';
import net from 'node:net';
import {noop} from 'es-toolkit';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards loopback connections to `targetUrl`. The proxy's `url` is `targetUrl` with the proxy's address. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const clientSockets = new Set();
  let isDisconnected = false;
  let remainingByteCount = Infinity;

  const server = net.createServer({noDelay: true}, clientSocket => {
    clientSocket.on('error', noop);
    if (isDisconnected) return clientSocket.resetAndDestroy();

    const targetSocket = net.connect({
      host: target.hostname,
      port: target.port || DEFAULT_POSTGRES_PORT,
      noDelay: true,
    });
    targetSocket.on('error', () => clientSocket.destroy()).pipe(clientSocket);
    clientSockets.add(clientSocket);
    clientSocket.on('data', chunk => {
      if (remainingByteCount > 0)
        targetSocket.write(chunk.subarray(0, remainingByteCount));
      remainingByteCount -= chunk.length;
    });
    clientSocket.on('close', () => {
      clientSockets.delete(clientSocket);
      targetSocket.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  /** Closes every connection, and resets new ones. */
  function disconnectClients() {
    isDisconnected = true;
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    url: url.href.replace(/\/$/, ''),
    disconnectClients,
    /** Forwards `byteCount` more bytes to the target, then discards the rest with the connections open. */
    stallAfterBytes(byteCount) {
      remainingByteCount = byteCount;
    },
    waitUntilStalled: () =>
      vi.waitUntil(() => remainingByteCount < 0, {timeout: 30_000}),
    resumeForwarding() {
      isDisconnected = false;
      remainingByteCount = Infinity;
    },
    async close() {
      disconnectClients();
      await once(server.close(), 'close');
    },
  };
}

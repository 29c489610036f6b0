import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { getFreePort } from './free-port';

/** A loopback proxy. To its clients, stopping it is the same as stopping `target`. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets: Socket[] = [];
  const proxy = createServer((client) => {
    const upstream = connect(target);
    for (const socket of [client, upstream]) sockets.push(socket.on('error', () => {}));
    client.pipe(upstream).pipe(client);
  });
  const port = await getFreePort();

  async function startListening(): Promise<void> {
    await once(proxy.listen(port, '127.0.0.1'), 'listening');
  }

  async function stopListening(): Promise<void> {
    for (const socket of sockets.splice(0)) socket.destroy();
    await once(proxy.close(), 'close');
  }

  await startListening();
  return { port, start: startListening, stop: stopListening };
}

import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

const HOST = '127.0.0.1';

/** A loopback TCP proxy in front of PostgreSQL, with which a test simulates an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isDroppingData = false;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (data) => isDroppingData || destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  const server = createServer((downstream) => {
    const upstream = connect(target);
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  url.host = `${HOST}:${port}`;

  async function stopListening() {
    sockets.forEach((socket) => socket.destroy());
    await once(server.close(), 'close');
  }
  onTestFinished(stopListening);

  return {
    databaseUrl: url.href,
    stopListening,
    resumeListening: () => once(server.listen(port, HOST), 'listening'),
    setDroppingData: (value: boolean) => (isDroppingData = value),
  };
}

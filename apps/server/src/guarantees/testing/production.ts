import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { startPracticePortal } from '../../local/portal/practicePortal';
import { createClock } from '../../platform/clock';

export const OPERATOR = {
  OPERATOR_NAME: 'Asociación de prueba',
  OPERATOR_CONTACT: 'hola@example.test',
};

export const PORTAL_LOGIN = { username: 'sustituta', password: 'practica' };

/** A TCP relay to a loopback address, which a test can hold, freeze or cut. */
export async function relayTo(address: string) {
  const url = new URL(address);
  const { hostname, port } = url;
  const sockets = new Set<Socket>();
  let gate = Promise.resolve();
  const server = createServer(async client => {
    const upstream = connect(Number(port), hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => {});
      socket.on('close', () => [client.destroy(), upstream.destroy()]);
    }
    await gate;
    client.pipe(upstream).pipe(client);
  });
  const listen = (on: number) =>
    once(server.listen(on, '127.0.0.1'), 'listening');
  function cut() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  await listen(0);
  onTestFinished(cut);
  url.port = String((server.address() as AddressInfo).port);

  return {
    url: url.href,
    cut,
    restore: () => listen(Number(url.port)),
    /** The open connections stay open, and never carry another byte. */
    freeze() {
      for (const socket of sockets) socket.unpipe().removeAllListeners('close');
    },
    /** Stalls new connections until they are released. */
    hold() {
      let release = () => {};
      gate = new Promise(resolve => (release = resolve));
      return { reached: once(server, 'connection'), release };
    },
  };
}

/** The practice portal behind a relay, so that a test can keep a sync waiting. */
export async function stallablePortal() {
  const portal = await startPracticePortal(createClock());
  onTestFinished(portal.close);
  return relayTo(portal.url);
}

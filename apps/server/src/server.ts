import type { AddressInfo } from 'node:net';
import type { App } from './platform/area';
import type { Context } from './platform/context';
import { OperatorError } from './platform/errors';

/** A built app, with all that must be closed after it. */
export interface Server {
  app: App;
  ctx: Context;
  close(): Promise<void>;
}

function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    // Not `once`: npm passes Ctrl+C on, so the signal can arrive twice.
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

async function listen({ app, ctx }: Server): Promise<string> {
  const { HOST: host, PORT: port } = ctx.settings;
  await app.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(`Check HOST and PORT: ${error.message}`);
  });
  const bound = app.server.address() as AddressInfo;
  return `http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`;
}

/** Serves until a signal, then lets requests and jobs in progress finish. */
export async function runServer(
  server: Server,
  announce: (origin: string) => void
): Promise<void> {
  try {
    const stopped = stopSignal();
    await server.ctx.jobs.work();
    announce(await listen(server));
    await stopped;
  } finally {
    await server.close();
  }
}

import type { Server } from 'node:http';

/** Longer than a sync, the slowest request. */
const GRACE_MS = 60_000;

/**
 * Gives a function that drops every connection once no request is in progress.
 * Otherwise a browser's or a proxy's kept-alive sockets would hold up a shutdown.
 */
export function hangUpWhenDone(server: Server): () => void {
  let inProgress = 0;
  let isClosing = false;
  const hangUpIfDone = (): void => {
    if (isClosing && inProgress === 0) server.closeAllConnections();
  };
  const onAnswered = (): void => {
    inProgress--;
    hangUpIfDone();
  };
  server.on('request', (_request, response) => {
    inProgress++;
    response.once('close', onAnswered);
  });
  return () => {
    isClosing = true;
    hangUpIfDone();
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  };
}

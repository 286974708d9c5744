import { afterAll } from 'vitest';
import { startSmtpServer } from './smtpServer';

/** An SMTP server that stops with the test file. */
export async function mailServer() {
  const server = await startSmtpServer();
  afterAll(server.stop);
  return server;
}

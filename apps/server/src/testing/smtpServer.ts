import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function decodeQuotedPrintable(body: string) {
  const escaped = body.replace(/=\r\n/g, '').replace(/%/g, '%25');
  return decodeURIComponent(escaped.replace(/=([0-9A-F]{2})/g, '%$1'));
}

/** A real SMTP server on loopback, which rejects addresses that start with "rebota". */
export async function startSmtpServer() {
  const inbox: { to: string; text: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error()),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('rebota') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      inbox.push({
        to: envelope.rcptTo[0].address,
        text: decodeQuotedPrintable(raw.slice(raw.indexOf('\r\n\r\n'))),
      });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox,
    stop: () => new Promise(resolve => server.close(resolve)),
    env: {
      SMTP_URL: `smtp://trayecto:p%40ss@127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Trayecto <trayecto@example.test>',
      PUBLIC_URL: 'https://trayecto.example.test/',
    },
  };
}

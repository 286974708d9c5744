import { isLoopback, type Settings } from './settings';

const TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Through the operator's SMTP server, always encrypted unless that is on loopback. */
export async function sendMail(
  { SMTP_URL, MAIL_FROM }: Settings,
  mail: Mail
): Promise<void> {
  if (!SMTP_URL) throw new Error('SMTP_URL is not set');
  const url = new URL(SMTP_URL);
  const isLocal = isLoopback(url.hostname);
  // nodemailer reads its options from the address's query.
  url.searchParams.set('requireTLS', String(!isLocal));
  url.searchParams.set('ignoreTLS', String(isLocal));
  for (const timeout of ['connectionTimeout', 'socketTimeout'])
    url.searchParams.set(timeout, String(TIMEOUT_MS));

  const { createTransport } = await import('nodemailer');
  await createTransport(url.href)
    .sendMail({ from: MAIL_FROM, ...mail })
    .catch(({ code, responseCode = '' }) => {
      // The server's own words often quote the teacher's address.
      throw new Error(`Sending mail failed: ${code} ${responseCode}`);
    });
}

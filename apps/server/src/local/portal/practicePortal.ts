import { randomUUID } from 'node:crypto';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import type { Facts } from '../../career/reading/identity';
import type { Clock } from '../../platform/clock';
import { ACCOUNTS, PRACTICE_PASSWORD } from './accounts';
import {
  homePage,
  loginPage,
  page,
  secondFactorPage,
  sectionPage,
  SECTIONS,
} from './pages';

export interface PracticePortal {
  url: string;
  close(): Promise<void>;
}

type Request = FastifyRequest<{
  Querystring: Record<string, string | undefined>;
  Body: string;
}>;

const LOGIN = '/cas/login?service=%2Finicio';

const show = (reply: FastifyReply, html: string, status = 200): FastifyReply =>
  reply
    .code(status)
    .type('text/html; charset=ISO-8859-1')
    .send(Buffer.from(html, 'latin1'));

/** A small portal behind a CAS-like login, on loopback, with an account per outcome. */
export async function startPracticePortal(
  clock: Clock
): Promise<PracticePortal> {
  const app = Fastify({ forceCloseConnections: true });
  const forms = new Set<string>();
  const logins = new Map<string, number>();
  /** Each ticket, and then its session, to the career it shows. Null is a redesign. */
  const tickets = new Map<string, Facts[] | null>();

  function showLogin(reply: FastifyReply, verdict?: string): FastifyReply {
    const execution = randomUUID();
    forms.add(execution);
    return show(reply, loginPage(execution, verdict), verdict ? 401 : 200);
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body)
  );
  app.get('/', (_request, reply) => reply.redirect(LOGIN));
  app.get('/cas/login', (_request, reply) => showLogin(reply));
  app.post('/cas/login', ({ body }: Request, reply) => {
    const form = new URLSearchParams(body);
    const username = form.get('username') ?? '';
    const account = ACCOUNTS.get(username);
    if (
      !forms.delete(form.get('execution') ?? '') ||
      !account ||
      form.get('password') !== PRACTICE_PASSWORD
    )
      return showLogin(reply, 'El usuario o la contraseña son incorrectos.');
    if (account.fault === 'locked')
      return showLogin(reply, 'Su cuenta ha sido bloqueada.');
    if (account.fault === 'secondFactor') return show(reply, secondFactorPage);
    if (account.fault === 'down')
      return show(reply, page('En mantenimiento', ''), 503);
    if (account.fault === 'slow') return reply.hijack();

    const count = (logins.get(username) ?? 0) + 1;
    logins.set(username, count);
    const ticket = `ST-${randomUUID()}`;
    tickets.set(ticket, account.career?.(clock.today(), count) ?? null);
    return reply.redirect(`/inicio?ticket=${ticket}`);
  });

  function signedIn(
    path: string,
    render: (career: Facts[], request: Request) => string
  ): void {
    app.get(path, (request: Request, reply) => {
      const { ticket } = request.query;
      if (ticket && tickets.has(ticket))
        return reply
          .header('set-cookie', `sesion=${ticket}; Path=/; HttpOnly`)
          .redirect(path);
      const career = tickets.get(
        /sesion=([\w-]+)/.exec(request.headers.cookie ?? '')?.[1] ?? ''
      );
      if (career === undefined) return reply.redirect(LOGIN);
      return show(
        reply,
        career
          ? render(career, request)
          : page('Estrenamos portal', '<div id="app"></div>')
      );
    });
  }
  signedIn('/inicio', () => homePage);
  for (const section of SECTIONS)
    signedIn(section.path, (career, { query }) =>
      sectionPage(section, career, Number(query.pagina ?? 1))
    );

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url: `${origin}/`, close: () => app.close() };
}

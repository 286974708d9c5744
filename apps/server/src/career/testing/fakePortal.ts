import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';

export interface Hit {
  method: string;
  url: string;
  body: string;
  cookie: string;
}
export type Handler = (response: ServerResponse, hit: Hit) => unknown;
/** Keyed by `/path?query`, or `POST /path`. A string is a UTF-8 page. */
export type Site = Record<string, string | Handler>;

export const reply =
  (
    body: string | Buffer,
    status = 200,
    type = 'text/html; charset=utf-8'
  ): Handler =>
  response =>
    response.writeHead(status, { 'content-type': type }).end(body);

export const redirect =
  (location: string, status = 302, cookie?: string): Handler =>
  response =>
    response
      .writeHead(status, { location, ...(cookie && { 'set-cookie': cookie }) })
      .end();

export const link = (href: string, label: string) =>
  `<a href="${href}">${label}</a> `;

export const FIELDS = '<input name="user"><input type="password" name="pass">';
export const LOGIN_FORM = `<form method="post" action="/login">${FIELDS}</form>`;
export const HEADER = ['Centro', 'Desde', 'Hasta'];

export function table(rows: string[][], caption = '') {
  const lines = rows.map((cells, index) => {
    const tag = index === 0 ? 'th' : 'td';
    return `<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  });
  return `<table>${caption && `<caption>${caption}</caption>`}${lines.join('')}</table>`;
}

/** A table with one September period for each year. */
export const years = (...list: number[]) =>
  table([
    HEADER,
    ...list.map(year => ['IES Sur', `01/09/${year}`, `30/09/${year}`]),
  ]);

/** The plainest portal; each test replaces what it is about. */
export const PLAIN: Site = {
  '/': LOGIN_FORM,
  'POST /login': redirect('/home'),
  '/home': link('/servicios', 'Servicios prestados'),
  '/servicios': years(2020),
};

/** A real HTTP server on loopback, closed after the file's tests. */
export async function fakePortal() {
  let site: Site = {};
  const hits: Hit[] = [];
  const server = createServer(async (request, response) => {
    const { method = '', url = '', headers } = request;
    const hit = {
      method,
      url,
      body: await text(request),
      cookie: headers.cookie ?? '',
    };
    hits.push(hit);
    const key = method === 'GET' ? url : `${method} ${url}`;
    const handler =
      site[key] ?? site[key.split('?')[0]] ?? reply('No existe', 404);
    await (typeof handler === 'string' ? reply(handler) : handler)(
      response,
      hit
    );
  });
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    hits,
    posts: () => hits.filter(hit => hit.method === 'POST'),
    serve(pages: Site, base = PLAIN) {
      site = { ...base, ...pages };
      hits.length = 0;
    },
  };
}

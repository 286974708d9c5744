import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type Answer = string | Buffer | ((response: ServerResponse) => void);

/** Stands in for the official sites: answers each path as `pages` says. */
export async function sourceServer() {
  const pages: Record<string, Answer> = {};
  const requests: object[] = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    const answer = pages[url.split('?')[0]];
    if (typeof answer === 'function') answer(response);
    else response.writeHead(answer === undefined ? 404 : 200).end(answer);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    pages,
    requests,
    env: {
      SIPRI_URL: `${origin}/sipri/plazas/plaza`,
      BOJA_FEED_URL: `${origin}/boja.xml`,
      NEWS_FEED_URLS: `${origin}/news.xml?token=secreto`,
    },
    /** Every source answers, and offers nothing. */
    reset() {
      requests.length = 0;
      pages['/sipri/plazas/plaza'] = '<h1>Puestos ofertados</h1>';
      pages['/boja.xml'] = atom();
      pages['/news.xml'] = rss();
    },
    /** SIPRI during a call: it gives its posts only to the page's own script. */
    openSipriCall(day: string, posts: Answer) {
      pages['/sipri/plazas/plaza'] = response =>
        response
          .writeHead(200, {
            'content-type': 'text/html; charset=ISO-8859-1',
            'set-cookie': 'JSESSIONID=abc; Path=/sipri',
          })
          .end(
            `<a href="../convocados/">Convocados</a><h2>CONVOCATORIA DE PROVISIÓN DE VACANTES Y SUSTITUCIONES <b>DE ${day}</b></h2>`,
            'latin1'
          );
      pages['/sipri/plazas/buscarjson'] = posts;
    },
    close: () => server.close().closeAllConnections(),
  };
}

export const rss = (...items: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel><title>Avisos</title>
${items.map(item => `<item>${item}</item>`).join('\n')}
</channel></rss>`;

export const atom = (...entries: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom"><id>avisos</id><title>Avisos</title>
${entries.map(entry => `<entry>${entry}</entry>`).join('\n')}
</feed>`;

export const bojaEntry = (
  number: number,
  title: string,
  issuer = 'Consejería de Educación y Ciencia',
  updated = '2027-01-12T00:00:00Z'
) => `<title>${title}</title><id>https://boja.example.test/${number}</id>
<link href="https://boja.example.test/${number}"/><updated>${updated}</updated>
<content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">
<p><b>Organismo: </b>${issuer}</p><a href="/a.pdf">Descargar el PDF</a></div></content>`;

export const sipriPosts = (...posts: [province: string, post: string][]) =>
  JSON.stringify({
    features: posts.map(([Provincia, Puesto]) => ({
      properties: { Provincia, Puesto, Observaciones: null },
    })),
  });

import type { LegalSection, LegalText } from '@trayecto/domain/legal/schemas';
import { escapeUTF8 as escape } from 'entities';

export const LEGAL_PAGE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'";

const STYLE = `
:root { color-scheme: light dark; --link: #1565c0; --panel: #f5f5f5; }
@media (prefers-color-scheme: dark) { :root { --link: #81c784; --panel: #1a1a1a; } }
body { max-width: 42rem; margin: 0 auto; padding: 1rem 1rem 3rem; font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1.25rem; margin-top: 2rem; }
a { color: var(--link); display: inline-block; padding: 0.6rem 0; }
.notice { background: var(--panel); border-left: 4px solid var(--link); border-radius: 8px; padding: 1rem; }`;

const DELETION_LINK = {
  label: 'Abrir Trayecto en el navegador para eliminar mi cuenta',
  url: '/app',
};

function sectionHtml(section: LegalSection): string {
  const links = [
    ...(section.links ?? []),
    ...(section.id === 'deletion' ? [DELETION_LINK] : []),
  ].map(
    ({ label, url }) => `<li><a href="${escape(url)}">${escape(label)}</a></li>`
  );
  return `<section id="${escape(section.id)}">
<h2>${escape(section.title)}</h2>
${section.paragraphs.map(text => `<p>${escape(text)}</p>`).join('\n')}
${links.length > 0 ? `<ul>${links.join('\n')}</ul>` : ''}
</section>`;
}

export function legalPage(legal: LegalText): string {
  return `<!doctype html>
<html lang="es">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Trayecto: aviso legal y privacidad</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<h1>${escape(legal.title)}</h1>
<p class="notice">${escape(legal.text)}</p>
${legal.sections.map(sectionHtml).join('\n')}
<p>Versión ${escape(legal.version)}</p>
</main>
</body>
</html>`;
}

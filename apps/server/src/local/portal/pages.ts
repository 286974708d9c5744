import type { RecordType } from '@trayecto/domain/career/record';
import type { Facts } from '../../career/reading/identity';
import { spanishDay } from '../../platform/writtenDates';

const ROWS_PER_PAGE = 15;

export const SECTIONS: { path: string; type: RecordType; title: string }[] = [
  { path: '/servicios', type: 'service_period', title: 'Servicios prestados' },
  { path: '/destinos', type: 'post', title: 'Destinos' },
  { path: '/nombramientos', type: 'assignment', title: 'Nombramientos' },
  { path: '/ceses', type: 'termination', title: 'Ceses' },
];

export const page = (title: string, content: string): string =>
  `<!doctype html><html lang="es"><head><title>Portal de prácticas</title></head>
<body><p>Portal de prácticas de Trayecto. Sus datos son inventados.</p>
<h1>${title}</h1>${content}</body></html>`;

export const loginPage = (execution: string, verdict = ''): string =>
  page(
    'Identificación',
    `<p>${verdict}</p><form method="post">
<label>Usuario <input name="username"></label>
<label>Contraseña <input name="password" type="password"></label>
<input type="hidden" name="execution" value="${execution}">
<input type="hidden" name="_eventId" value="submit">
<button>Iniciar sesión</button></form>`
  );

export const secondFactorPage = page(
  'Verificación en dos pasos',
  '<form method="post"><label>Código de verificación <input name="token"></label></form>'
);

const MENU = `<nav>${SECTIONS.map(({ path, title }) => `<a href="${path}">${title}</a>`).join(' ')}
<a href="/cas/logout">Cerrar sesión</a></nav>`;

export const homePage = page('Inicio', MENU);

function table(type: RecordType, rows: Facts[]): string {
  const isTermination = type === 'termination';
  const line = (tag: string, cells: (string | null)[]): string =>
    `<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
  const dates = isTermination ? ['Fecha de cese'] : ['F. inicio', 'F. fin'];
  const body = rows.map(
    ({ schoolName, locality, specialty, startDate, endDate }) =>
      line('td', [
        schoolName,
        locality,
        specialty,
        ...(isTermination ? [] : [spanishDay(startDate)]),
        endDate ? spanishDay(endDate) : '&nbsp;',
      ])
  );
  return `<table>${line('th', ['Centro', 'Localidad', 'Puesto', ...dates])}${body.join('\n')}</table>`;
}

export function sectionPage(
  { type, title }: (typeof SECTIONS)[number],
  career: Facts[],
  number: number
): string {
  const rows = career.filter(row => row.type === type);
  const shown = rows.slice(
    (number - 1) * ROWS_PER_PAGE,
    number * ROWS_PER_PAGE
  );
  const next =
    rows.length > number * ROWS_PER_PAGE
      ? `<a href="?pagina=${number + 1}">Siguiente &raquo;</a>`
      : '';
  const content =
    shown.length > 0 ? table(type, shown) : '<p>No hay registros.</p>';
  return page(title, content + next + MENU);
}

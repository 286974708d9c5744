import {
  MAX_SUMMARY,
  type CallCategory,
} from '@trayecto/domain/bulletins/call';
import { searchWords } from '@trayecto/domain/bulletins/search';
import { LAUNCH_REGION, PROVINCES } from '@trayecto/domain/catalogue/provinces';
import { madridDay } from '@trayecto/domain/common/madrid';
import { fold, shorten } from '@trayecto/domain/common/text';
import { asNews, type Entry } from './feed';
import type { Finding } from './reading';

/** The first that fits a title wins. A title that none fits is not a call. */
const CATEGORIES: [CallCategory, RegExp][] = [
  ['exam', /\boposici|\b(procedimiento|proceso|prueba)s? selectiv/],
  ['job_pool', /\bbolsas? (de trabajo|de empleo|docente|extraordinaria)/],
  ['sub_list', /\binterin|\bsustituciones\b|\bpersonal sustitut/],
  [
    'assignment',
    /\bconcurso (general )?de (traslados|meritos)|\bdestinos\b|\bcomision(es)? de servicio|\b(adjudica|convoca|provision).*\b(puestos?|plazas?|vacantes?)\b/,
  ],
];

/** The text of a link, which says nothing once it is plain. */
const DOWNLOAD_LINK = /^descargar\b/i;

export function suggestCategory(title: string): CallCategory | undefined {
  const folded = fold(title);
  return CATEGORIES.find(([, pattern]) => pattern.test(folded))?.[0];
}

/** A title that names no province, or several, is for everyone. */
function provinceIn(title: string): string | null {
  const words = searchWords(title);
  const [named, another] = PROVINCES.filter(
    ({ name, region }) => region === LAUNCH_REGION && words.includes(fold(name))
  );
  return named && !another ? named.code : null;
}

export function fromBoja(entry: Entry): Finding[] | null {
  const { key, title, link, date } = entry;
  const lines = entry.lines.filter(line => !DOWNLOAD_LINK.test(line));
  const issuer = lines.map(fold).find(line => line.startsWith('organismo'));
  if (!issuer || !date) return null;
  // The department is renamed with each government, but keeps this root.
  if (!issuer.includes('educa')) return [];
  const category = suggestCategory(title);
  if (!category) return asNews({ ...entry, lines });
  const call = {
    category,
    title,
    province: provinceIn(title),
    summary: shorten(lines.join('\n'), MAX_SUMMARY),
    publishedOn: madridDay(date),
    sourceRef: link,
  };
  return [{ key, call }];
}

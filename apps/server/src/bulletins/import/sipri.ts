import { MAX_SUMMARY } from '@trayecto/domain/bulletins/call';
import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import type { Day } from '@trayecto/domain/common/day';
import { fold, shorten } from '@trayecto/domain/common/text';
import { z } from '@trayecto/domain/common/zod';
import { tidy } from '../../platform/textFiles';
import type { Page } from '../../platform/web/page';
import {
  DATES_IN_TEXT,
  readDate,
  spanishDay,
} from '../../platform/writtenDates';
import { SourceChanged, type Reading } from './reading';
import type { SourceBrowser } from './sourceBrowser';

const HEADING =
  /convocatoria de provision de vacantes y sustituciones(.{0,40})/g;

const postSchema = z.object({
  Puesto: z.string().transform(tidy).pipe(z.string().min(1)),
  Provincia: z.string().transform(fold),
});
type Post = z.infer<typeof postSchema>;

const postsSchema = z.object({
  features: z.array(z.object({ properties: postSchema })),
});

/** Null between calls, when the page has no heading. */
function dayOfCall(page: Page): Day | null {
  const headings = [...fold(page.lines.join(' ')).matchAll(HEADING)];
  if (headings.length === 0) return null;
  const day = headings
    .map(([, rest]) => readDate(rest?.match(DATES_IN_TEXT)?.[0] ?? ''))
    .find(Boolean);
  if (!day) throw new SourceChanged('the heading has no date');
  return day;
}

/** A line for each specialty, those with most posts first. */
function summaryOf(posts: Post[]): string {
  const counts = new Map<string, number>();
  for (const { Puesto } of posts)
    counts.set(Puesto, (counts.get(Puesto) ?? 0) + 1);
  const lines = [...counts]
    .sort(([a, inA], [b, inB]) => inB - inA || a.localeCompare(b))
    .map(([post, count]) => {
      return `${count} × ${post.replace(/^(\w+) - (.+)/, '$2 ($1)')}`;
    });
  const intro =
    'La convocatoria solo está abierta 24 horas: consulta el plazo en SIPRI.\n\nPuestos por especialidad:';
  return shorten([intro, ...lines].join('\n'), MAX_SUMMARY);
}

/** One call for each province that has posts. */
export async function readSipri(browser: SourceBrowser): Promise<Reading> {
  const page = await browser.read();
  const day = dayOfCall(page);
  if (!day) return { findings: [], skipped: 0 };

  const answer = await browser.read('buscarjson', {
    body: 'pos=0',
    from: page.url,
    headers: { 'x-requested-with': 'XMLHttpRequest' },
  });
  const posts = postsSchema
    .parse(JSON.parse(answer.text))
    .features.map(feature => feature.properties);
  const groups = PROVINCES.map(({ code, name }) => {
    const folded = fold(name);
    return { code, name, own: posts.filter(post => post.Provincia === folded) };
  }).filter(({ own }) => own.length > 0);
  // A summary is written once, so none is written while a post has no place.
  if (groups.flatMap(({ own }) => own).length < posts.length)
    throw new SourceChanged('a post is in no known province');

  const findings = groups.map(({ code, name, own }) => ({
    key: `sipri ${day} ${code}`,
    call: {
      category: 'sub_list' as const,
      province: code,
      title: `Vacantes y sustituciones del ${spanishDay(day)}: ${own.length} ${own.length === 1 ? 'puesto' : 'puestos'} en ${name}`,
      summary: summaryOf(own),
      publishedOn: day,
      sourceRef: browser.address.href,
    },
  }));
  return { findings, skipped: 0 };
}

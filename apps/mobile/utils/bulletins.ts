import { t } from 'i18next';
import type {
  Call,
  CallCategory,
  CallQuery,
} from '@trayecto/domain/bulletins/call';
import { CALL_CATEGORIES } from '@trayecto/domain/bulletins/callRules';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { matchesSearch } from '@trayecto/domain/bulletins/search';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { formatDay, formatInstant, unbroken } from './format';

export type CallFilter = Pick<CallQuery, 'category' | 'province' | 'q'>;

/** What the server would list, out of the calls on the device. */
export function filterCalls(
  calls: Call[],
  { category, province, q = '' }: CallFilter
): Call[] {
  return calls
    .filter(call => !category || call.category === category)
    .filter(call => !province || (call.province ?? province) === province)
    .filter(call => matchesSearch(`${call.title} ${call.summary}`, q))
    .sort((a, b) => b.publishedOn.localeCompare(a.publishedOn));
}

export function filterNews(items: NewsItem[], q = ''): NewsItem[] {
  return items
    .filter(item => matchesSearch(`${item.title} ${item.body}`, q))
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt));
}

export const isCall = (item: Call | NewsItem): item is Call =>
  'category' in item;

export function categoryOptions(): { value: CallCategory; label: string }[] {
  return CALL_CATEGORIES.map(value => ({
    value,
    label: t(`bulletins.category.${value}`),
  }));
}

export const audienceOf = ({ province }: Call): string =>
  province ? provinceName(province) : t('bulletins.allProvinces');

/** `Sustituciones · Granada · jueves 14 ene 2027`, or a news item's date. */
export function bylineOf(item: Call | NewsItem): string {
  if (!isCall(item)) return formatInstant(item.publishedAt);
  return [
    t(`bulletins.category.${item.category}`),
    audienceOf(item),
    `${formatDay(item.publishedOn, 'EEEE')} ${unbroken(formatDay(item.publishedOn))}`,
  ].join(' · ');
}

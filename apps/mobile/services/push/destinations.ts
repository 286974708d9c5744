import type { QueryKey } from '@tanstack/react-query';
import { t } from 'i18next';
import type {
  Notification,
  NotificationKind,
} from '@trayecto/domain/notifications/schemas';
import type { Notice } from './notice';

/** Each topic's list, and the queries that its notifications put out of date. */
const TOPICS = {
  calls: { list: '/calls', stale: ['calls'] },
  drafts: { list: '/editor', stale: ['calls', 'news', 'sources'] },
  reports: { list: '/editor/reports', stale: ['reports'] },
  swaps: { list: '/swaps', stale: ['swaps'] },
  messages: { list: '/messages', stale: ['inbox', 'thread'] },
  driving: { list: '/rides/mine', stale: ['rides'] },
  bookings: { list: '/rides/bookings', stale: ['rides'] },
};
type Topic = keyof typeof TOPICS;

/** `page` is under the topic's list; `target` is the notification's own item. */
const KINDS: Record<
  NotificationKind,
  { topic: Topic; page?: 'target' | 'mine' }
> = {
  call: { topic: 'calls', page: 'target' },
  drafts: { topic: 'drafts' },
  report: { topic: 'reports' },
  swap_match: { topic: 'swaps', page: 'target' },
  swap_digest: { topic: 'swaps' },
  swap_renewal: { topic: 'swaps', page: 'mine' },
  message: { topic: 'messages', page: 'target' },
  booking_request: { topic: 'driving' },
  booking_cancelled: { topic: 'driving' },
  booking_answer: { topic: 'bookings' },
  route_closed: { topic: 'bookings' },
};

/** More than these at once are grouped by topic. */
const MOST_SINGLE_NOTICES = 3;

/** A newer server may send kinds that this version cannot open. */
export const isKnownKind = ({ kind }: Notification): boolean => kind in KINDS;

const topicOf = ({ kind }: Notification): Topic => KINDS[kind].topic;

export function hrefOf({ kind, targetId }: Notification): string {
  const { topic, page } = KINDS[kind];
  const segment = page === 'target' ? targetId : page;
  const { list } = TOPICS[topic];
  return segment ? `${list}/${encodeURIComponent(segment)}` : list;
}

export function staleKeys(notifications: Notification[]): QueryKey[] {
  const roots = notifications.flatMap(each => TOPICS[topicOf(each)].stale);
  return [...new Set(roots)].map(root => [root]);
}

/** `notifications` are oldest first; a group shows its newest one's words. */
export function noticesFor(
  uid: string,
  notifications: Notification[]
): Notice[] {
  const isFlood = notifications.length > MOST_SINGLE_NOTICES;
  return notifications.flatMap(notification => {
    const topic = topicOf(notification);
    const group = isFlood
      ? notifications.filter(other => topicOf(other) === topic)
      : [notification];
    if (group.at(-1) !== notification) return [];
    const name = t(`push.topic.${topic}`);
    const href = hrefOf(notification);
    return {
      id: `${uid}.${notification.id}`,
      uid,
      title:
        group.length > 1
          ? t('push.several', { topic: name, count: group.length })
          : name,
      body: notification.title,
      href: group.every(each => hrefOf(each) === href)
        ? href
        : TOPICS[topic].list,
    };
  });
}

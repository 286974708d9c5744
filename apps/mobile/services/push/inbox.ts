import type { Page } from '@trayecto/domain/common/schemas';
import { MAX_PAGE_SIZE } from '@trayecto/domain/common/limits';
import type { Notification } from '@trayecto/domain/notifications/schemas';
import { accountStorage } from '../accountStorage';
import { request } from '../api';

const LAST_SEEN_KEY = 'lastNotification';

/**
 * The notifications that this device has not had yet, oldest first. A new
 * sign-in starts from the newest, so that old ones are not replayed.
 */
export async function takeNewNotifications(
  uid: string,
  isInBackground: boolean
): Promise<Notification[]> {
  const read = (params: object): Promise<Page<Notification>> =>
    request(
      { url: '/notifications', params },
      { keepsSession: isInBackground }
    );
  const storage = accountStorage(uid);
  const after = await storage.getItem(LAST_SEEN_KEY);
  if (after === null) {
    const { items } = await read({ limit: 1 });
    await storage.setItem(LAST_SEEN_KEY, items[0]?.id ?? '0');
    return [];
  }

  const taken: Notification[] = [];
  let cursor: string | null = null;
  do {
    const page = await read({ after, cursor, limit: MAX_PAGE_SIZE });
    taken.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  const newest = taken.at(-1);
  if (newest) await storage.setItem(LAST_SEEN_KEY, newest.id);
  return taken;
}

import { create } from 'zustand';
import type { Notice, Tray } from './notice';

/** Newest first. */
export const usePageNotices = create<{ notices: Notice[] }>(() => ({
  notices: [],
}));

const listeners = new Set<(notice: Notice) => void>();

export function dismissNotice({ href }: Notice): void {
  usePageNotices.setState(({ notices }) => ({
    notices: notices.filter(notice => notice.href !== href),
  }));
}

export function tapNotice(notice: Notice): void {
  dismissNotice(notice);
  listeners.forEach(listener => listener(notice));
}

/** Notices inside the page, which need no permission. */
export const pageTray: Tray = {
  isSystem: false,
  isAllowed: async () => true,
  askPermission: async () => true,
  raise: async notice =>
    usePageNotices.setState(({ notices }) => ({
      notices: [notice, ...notices],
    })),
  clear: async () => usePageNotices.setState({ notices: [] }),
  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};

import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { shell } from '@/locales/es/shell';

interface MoreLink {
  name: keyof typeof shell.more;
  icon: IconName;
  href: Href;
  editorsOnly?: boolean;
}

export const MORE_GROUPS: MoreLink[][] = [
  [
    { name: 'rides', icon: 'car', href: '/rides' },
    { name: 'calls', icon: 'bullhorn', href: '/calls' },
    { name: 'calendar', icon: 'calendar-month', href: '/calendar' },
    { name: 'news', icon: 'newspaper', href: '/news' },
  ],
  [
    { name: 'settings', icon: 'cog', href: '/settings' },
    { name: 'editor', icon: 'pencil', href: '/editor', editorsOnly: true },
  ],
];

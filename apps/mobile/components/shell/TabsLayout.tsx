import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shortCount } from '@/components/messages/UnreadCount';
import { Icon } from '@/components/ui/Icon';
import { useUnreadCount } from '@/hooks/useConversations';
import { usePalette } from '@/hooks/usePalette';
import { useSteps } from '@/hooks/useSteps';
import { font } from '@/theme/tokens';
import { screenLayout } from './stackProps';

/** The other tabs are drawn one by one behind the first, so that they open at once. */
const PRELOAD_PAUSE_MS = 600;

const TABS = [
  { name: 'index', icon: 'home', idleIcon: 'home-outline' },
  { name: 'career', icon: 'school', idleIcon: 'school-outline' },
  {
    name: 'swaps',
    icon: 'swap-horizontal-circle',
    idleIcon: 'swap-horizontal-circle-outline',
  },
  { name: 'messages', icon: 'message-text', idleIcon: 'message-text-outline' },
  {
    name: 'more',
    icon: 'dots-horizontal-circle',
    idleIcon: 'dots-horizontal-circle-outline',
  },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const preloaded = useSteps(
    useIsFocused() ? TABS.length : 0,
    PRELOAD_PAUSE_MS
  );
  const count = useUnreadCount();
  const unreadBadge = count > 0 && {
    tabBarBadge: shortCount(count),
    // A browser reads the badge by itself, and wants names to match what is shown.
    tabBarAccessibilityLabel:
      Platform.OS === 'web' ? undefined : t('messages.tabUnread', { count }),
  };
  return (
    <Tabs
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: font.medium,
          fontSize: 12,
          lineHeight: 16,
          fontWeight: '400',
        },
        tabBarBadgeStyle: {
          fontFamily: font.bold,
          color: palette.onPrimary,
          backgroundColor: palette.primary,
        },
        tabBarStyle: { height: 58 + bottom },
      }}
    >
      {TABS.map(({ name, icon, idleIcon }, at) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            lazy: at >= preloaded,
            title: t(`shell.tabs.${name}`),
            // The default on iOS is in English.
            tabBarAccessibilityLabel: Platform.select({
              ios: t('shell.tabLabel', { name: t(`shell.tabs.${name}`) }),
            }),
            ...(name === 'messages' && unreadBadge),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : idleIcon}
                tone={focused ? 'accent' : 'muted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

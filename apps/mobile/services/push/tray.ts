import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import type { Notice, Tray } from './notice';

const CHANNEL = 'trayecto';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The phone's own notifications, raised locally: no push service is involved. */
export const tray: Tray = {
  isSystem: true,
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async askPermission() {
    // Android asks only on behalf of an app that has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: t('push.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async raise(notice) {
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: {
        title: notice.title,
        body: notice.body,
        sound: true,
        data: { notice },
      },
      trigger: { channelId: CHANNEL },
    });
  },
  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    // The phone keeps the last tap until told, and would report it again.
    const takeTap = (
      response: Notifications.NotificationResponse | null
    ): void => {
      const notice = response?.notification.request.content.data?.notice;
      if (!notice) return;
      Notifications.clearLastNotificationResponse();
      listener(notice as Notice);
    };
    takeTap(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(takeTap);
    return () => taps.remove();
  },
};

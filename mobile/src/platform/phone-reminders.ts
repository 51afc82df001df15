import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import i18next from 'i18next';

import type { Reminder, Reminders } from './platform';

const CHANNEL_ID = 'booking-reminders';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Replaces a pending notification with the same id. */
async function scheduleReminder({ id, tripId, title, body, timestamp }: Reminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { tripId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
      ios: { sound: 'default' },
    },
    // Without `alarmManager`, Android needs no exact-alarm permission.
    { type: TriggerType.TIMESTAMP, timestamp },
  );
}

export const phoneReminders: Reminders = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),

  async replaceReminders(reminders) {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const staleIds = pendingIds.filter(id => !reminders.some(reminder => reminder.id === id));
    await Promise.all(staleIds.map(id => notifee.cancelTriggerNotification(id)));
    // Notifee throws on a timestamp that is not in the future.
    const futureReminders = reminders.filter(({ timestamp }) => timestamp > Date.now());
    if (futureReminders.length > 0) {
      await notifee.createChannel({ id: CHANNEL_ID, name: i18next.t('advice:reminder.channel') });
      await Promise.all(futureReminders.map(scheduleReminder));
    }
  },

  watchPresses(onPress) {
    let isWatching = true;
    const reportPress = (notification: Notification | undefined) => {
      const tripId = notification?.data?.tripId;
      if (isWatching && typeof tripId === 'string') {
        onPress(tripId);
      }
    };
    const handleEvent = ({ type, detail }: Event) => {
      if (type === EventType.PRESS) {
        reportPress(detail.notification);
      }
    };
    notifee
      .getInitialNotification()
      .then(launch => reportPress(launch?.notification), console.warn);
    notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    return () => {
      isWatching = false;
      unsubscribe();
    };
  },
};

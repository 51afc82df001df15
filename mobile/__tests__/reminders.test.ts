import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';

import '../src/i18n/language';
import { phoneReminders } from '../src/platform/phone-reminders';

const REMINDER = {
  id: 'reminder',
  tripId: 'trip',
  title: 'Time to book',
  body: 'Flight',
  timestamp: Date.parse('2099-01-01'),
};

test('schedules an inexact trigger on the reminders channel', async () => {
  await phoneReminders.replaceReminders([REMINDER]);

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'booking-reminders',
    name: 'Booking reminders',
  });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification).toMatchObject({
    id: 'reminder',
    data: { tripId: 'trip' },
    android: { channelId: 'booking-reminders' },
  });
  expect(trigger).toEqual({ type: TriggerType.TIMESTAMP, timestamp: REMINDER.timestamp });
});

test('cancels only the pending notifications that are no longer listed', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder', 'stale']);

  await phoneReminders.replaceReminders([REMINDER]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['stale']]);
});

test('skips a reminder whose time has passed', async () => {
  await phoneReminders.replaceReminders([{ ...REMINDER, timestamp: 1 }]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test.each([
  ['DENIED', false],
  ['NOT_DETERMINED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('authorization status %s resolves to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await phoneReminders.requestPermission()).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', subscription => {
  const onPress = jest.fn();
  phoneReminders.watchPresses(onPress);

  const [emitEvent] = notifee[subscription].mock.lastCall;
  emitEvent({ type: EventType.PRESS, detail: { notification: { data: { tripId: 'trip' } } } });

  expect(onPress).toHaveBeenCalledWith('trip');
});

test('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { tripId: 'trip' } },
  });

  expect(await new Promise(resolve => phoneReminders.watchPresses(resolve))).toBe('trip');
});

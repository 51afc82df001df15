import { useEffect } from 'react';

import { usePlatform } from '../../lib/services';
import { useAppNavigation } from '../../navigation/routes';
import { useAdviceRefresh } from './use-advice-refresh';
import { useReminderSchedule } from './use-reminder-schedule';

/** Keeps booking advice and its reminders current. It is mounted while the user is signed in. */
export default function AdviceWatcher() {
  const { reminders } = usePlatform();
  const navigation = useAppNavigation();
  useAdviceRefresh();
  useReminderSchedule();
  useEffect(
    () =>
      reminders.watchPresses(tripId => navigation.navigate('Trip', { tripId, panel: 'bookings' })),
    [navigation, reminders],
  );
  return null;
}

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useMe } from '../../api/account-queries';
import { useServices } from '../../lib/services';
import type { Reminder } from '../../platform/platform';
import { useLocalDate } from '../home/use-local-date';
import { planReminders } from './plan-reminders';
import { useReminderPermission } from './use-reminder-permission';

/** Keeps the phone's pending notifications equal to what the stored trips call for. */
export function useReminderSchedule(): void {
  const { t } = useTranslation('advice');
  const { platform, tripStore } = useServices();
  const packs = useMe().data?.packs;
  const { isGranted } = useReminderPermission();
  const today = useLocalDate();
  const bookings = useStore(
    tripStore.state,
    useShallow(({ entries }) =>
      Object.values(entries).flatMap(({ stored, trip }) =>
        stored.status === 'active' ? trip.bookings : [],
      ),
    ),
  );
  const { mutate: replaceReminders } = useMutation({
    // Mutations in one scope run in order, so an older list never overwrites a newer one.
    scope: { id: 'reminders' },
    mutationFn: (reminders: Reminder[]) => platform.reminders.replaceReminders(reminders),
    onError: error => console.warn(`replaceReminders failed: ${String(error)}`),
  });

  // `today` is a dependency so that a new day refills the slots of delivered reminders.
  useEffect(() => {
    if (packs && isGranted !== undefined) {
      const packExpiryTimestamp = Math.max(0, ...packs.map(pack => Date.parse(pack.expiresAt)));
      const options = { now: new Date(), packExpiryTimestamp, title: t('reminder.title') };
      replaceReminders(isGranted ? planReminders(bookings, options) : []);
    }
  }, [bookings, isGranted, packs, replaceReminders, t, today]);
}

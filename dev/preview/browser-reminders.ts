import type { Reminders } from '../../mobile/src/platform/platform';

const PERMISSION_KEY = 'duru.reminderPermission';
const REMINDERS_KEY = 'duru.reminders';

function isGranted(): boolean {
  return localStorage.getItem(PERMISSION_KEY) === 'granted';
}

/** A closed page cannot show a notification, so this only records them in `localStorage`. */
export const browserReminders: Reminders = {
  hasPermission: () => Promise.resolve(isGranted()),
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, localStorage.getItem(PERMISSION_KEY) ?? 'granted');
    return Promise.resolve(isGranted());
  },
  replaceReminders(reminders) {
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders));
    return Promise.resolve();
  },
  watchPresses: () => () => undefined,
};

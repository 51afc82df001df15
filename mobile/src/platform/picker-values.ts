import type { DateTimePickerProps } from './platform';

type PickerMode = DateTimePickerProps['mode'];

// The native pickers work in the device's zone, so only local `Date` fields are read and written.

/** A day on which no zone changes its offset, so that every clock time exists. */
const TIME_PICKER_DATE = '2001-01-15';

export function toPickerDate(mode: PickerMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_PICKER_DATE}T${value}:00`);
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  const padField = (field: number) => String(field).padStart(2, '0');
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padField).join('-')
    : [date.getHours(), date.getMinutes()].map(padField).join(':');
}

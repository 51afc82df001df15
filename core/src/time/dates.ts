import { z } from 'zod';

// A date is plain `YYYY-MM-DD` text. Arithmetic runs in UTC so the device's zone has no effect.
export const MILLISECONDS_PER_DAY = 86_400_000;

export const seasonSchema = z.enum(['spring', 'summer', 'autumn', 'winter']);
export type Season = z.infer<typeof seasonSchema>;

export const SEASON_MONTHS: Record<Season, readonly [number, number, number]> = {
  spring: [3, 4, 5],
  summer: [6, 7, 8],
  autumn: [9, 10, 11],
  winter: [12, 1, 2],
};

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, offset) => addDays(firstDate, offset));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getMonth(date: string): number {
  return Number(date.slice(5, 7));
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getSeason(month: number): Season {
  return seasonSchema.options.find(season => SEASON_MONTHS[season].includes(month)) ?? 'winter';
}

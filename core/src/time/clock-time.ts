export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

/** Converts `HH:MM` to minutes after midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Converts minutes after midnight to `HH:MM`, wrapping at 24:00. */
export function formatClockTime(minuteOfDay: number): string {
  const minutes = Math.round(minuteOfDay) % MINUTES_PER_DAY;
  const padField = (value: number) => String(value).padStart(2, '0');
  return `${padField(Math.floor(minutes / 60))}:${padField(minutes % 60)}`;
}

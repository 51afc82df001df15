import type { Language } from '../language';
import type { Money } from '../money/money';

const LOCALES = { en: 'en-GB', ko: 'ko-KR' } as const;
const UNITS = {
  en: { won: ' won', hours: 'h', minutes: 'm', minutesOnly: ' min' },
  ko: { won: '원', hours: '시간', minutes: '분', minutesOnly: '분' },
} as const;

function createFormatter(language: Language) {
  const locale = LOCALES[language];
  const units = UNITS[language];
  // A plain date parses as midnight UTC, so it must be formatted in UTC too.
  const createDateFormat = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (date: string) => {
      // Constructing a format is slow, and the first screen needs few of them.
      format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return format.format(new Date(date));
    };
  };
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const formatDate = createDateFormat({ month: 'short', day: 'numeric' });
  const formatMonthOfDate = createDateFormat({ month: 'long' });
  const formatInteger = (value: number) => integerFormat.format(value);
  const formatKrw = (amountKrw: number) => formatInteger(amountKrw) + units.won;

  return {
    formatInteger,
    formatKrw,
    formatDate,
    formatDateWithWeekday: createDateFormat({ month: 'short', day: 'numeric', weekday: 'short' }),
    formatDateWithYear: createDateFormat({ year: 'numeric', month: 'short', day: 'numeric' }),
    formatWeekday: createDateFormat({ weekday: 'short' }),
    formatMonth: (month: number) => formatMonthOfDate(`2000-${String(month).padStart(2, '0')}-01`),
    formatDateRange: (startDate: string, endDate: string) =>
      `${formatDate(startDate)} – ${formatDate(endDate)}`,
    formatMoney: ({ amount, currency }: Money) => {
      if (currency === 'KRW') {
        return formatKrw(amount);
      }
      const format = Number.isInteger(amount) ? integerFormat : decimalFormat;
      return `${currency} ${format.format(amount)}`;
    },
    formatDuration: (durationMin: number) => {
      const hours = Math.floor(Math.round(durationMin) / 60);
      const minutes = Math.round(durationMin) % 60;
      if (hours === 0) {
        return `${minutes}${units.minutesOnly}`;
      }
      return `${hours}${units.hours}` + (minutes === 0 ? '' : ` ${minutes}${units.minutes}`);
    },
    formatDistance: (distanceKm: number) => {
      const metres = Math.round(distanceKm * 100) * 10;
      return metres < 1000 ? `${metres} m` : `${distanceKm.toFixed(distanceKm < 100 ? 1 : 0)} km`;
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters: Partial<Record<Language, Formatter>> = {};

/** Number, money, date and duration formats, shared by the app, share pages and the guidebook. */
export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

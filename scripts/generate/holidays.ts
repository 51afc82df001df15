import type { Holiday } from '@duru/core/checks/finding';
import { groupBy } from '@duru/core/collections';
import { listDates, MILLISECONDS_PER_DAY } from '@duru/core/time/dates';
import { getLocalDate } from '@duru/core/time/zoned-time';
import Holidays from 'date-holidays';

const YEAR_COUNT = 3;

/** Where the national calendar lacks holidays that most visitors meet. */
const REGIONS: Record<string, string> = { GB: 'ENG' };

/** date-holidays has few Korean names. The first pattern that matches an English name wins. */
const KOREAN_NAMES: readonly (readonly [RegExp, string])[] = [
  [/new year.s eve/i, '새해 전날'],
  [/new year/i, '새해 연휴'],
  [/epiphany/i, '주현절'],
  [/maundy thursday/i, '성목요일'],
  [/good friday/i, '성금요일'],
  [/easter monday/i, '부활절 월요일'],
  [/easter/i, '부활절'],
  [/labou?r|may day|workers/i, '노동절'],
  [/ascension/i, '예수 승천일'],
  [/whit monday/i, '성령 강림절 월요일'],
  [/pentecost|whit sunday/i, '성령 강림절'],
  [/corpus christi/i, '성체 축일'],
  [/assumption/i, '성모 승천일'],
  [/all saints/i, '만성절'],
  [/immaculate conception/i, '성모 무염시태 축일'],
  [/christmas eve/i, '크리스마스이브'],
  [/boxing day|(2nd|second) day of christmas/i, '크리스마스 다음 날'],
  [/christmas/i, '크리스마스'],
  [/independence/i, '독립 기념일'],
  [/constitution/i, '헌법 기념일'],
  [/republic/i, '공화국 기념일'],
  [/liberation/i, '해방 기념일'],
  [/victory/i, '승전 기념일'],
  [/armistice/i, '휴전 기념일'],
  [/national (day|holiday)|statehood|bundesfeiertag|bastille/i, '국경일'],
  [/bank holiday/i, '뱅크 홀리데이'],
  [/ramadan|fitr/i, '라마단 명절'],
  [/sacrifice|adha/i, '희생절'],
];

function listCountryHolidays(countryCode: string, firstYear: number): Holiday[] {
  const calendar = new Holidays(
    { country: countryCode, state: REGIONS[countryCode] },
    { types: ['public'] },
  );
  const occurrences = Array.from({ length: YEAR_COUNT }, (_, offset) =>
    calendar.getHolidays(firstYear + offset, 'en'),
  ).flat();
  return [...groupBy(occurrences, holiday => holiday.name)].map(([name, holidays]) => ({
    name,
    nameKo: KOREAN_NAMES.find(([pattern]) => pattern.test(name))?.[1] ?? '공휴일',
    dates: holidays.flatMap(({ date, start, end }) => {
      const dayCount = Math.round((end.getTime() - start.getTime()) / MILLISECONDS_PER_DAY);
      return listDates(getLocalDate(date), Math.max(1, dayCount));
    }),
  }));
}

/** National public holidays by country code, for `YEAR_COUNT` years from `firstYear`. */
export function buildHolidayTable(
  countryCodes: readonly string[],
  firstYear: number,
): Record<string, Holiday[]> {
  return Object.fromEntries(countryCodes.map(code => [code, listCountryHolidays(code, firstYear)]));
}

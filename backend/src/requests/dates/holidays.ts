import { getMonth } from '@duru/core/time/dates';
import { gregorianEaster } from 'date-easter';
import KoreanLunarCalendar from 'korean-lunar-calendar';

import { findTableValue, type PatternTable } from '../text/patterns';

function getLunarDate(year: number, month: number, day: number): string {
  const calendar = new KoreanLunarCalendar();
  calendar.setLunarDate(year, month, day, false);
  const solar = calendar.getSolarCalendar();
  return new Date(Date.UTC(solar.year, solar.month - 1, solar.day)).toISOString().slice(0, 10);
}

const MOVABLE_HOLIDAYS: PatternTable<(year: number) => string> = [
  [
    year => getLunarDate(year, 1, 1),
    /설날|설 ?(?:연휴|명절)|(?<![가-힣])(?:구정|설(?:에|때)?(?![가-힣]))|seoll?al|(?:lunar|korean|chinese) new year/,
  ],
  [year => getLunarDate(year, 8, 15), /추석|한가위|chuseok|korean thanksgiving/],
  [year => gregorianEaster(year).toString(), /부활절|이스터|\beaster\b|holy week/],
];

const FIXED_HOLIDAY_MONTHS: PatternTable<number> = [
  [12, /크리스마스|성탄|클스마스|크마|연말|[올내][해년] ?말|christmas|x-?mas|new year|\bnye\b/],
  [12, /year[ -]end|end of (?:the|this|next) year/],
  [1, /연초|새해|신정|내년 ?초|겨울 ?방학|early next year|winter (?:school )?(?:break|vacation)/],
  [2, /봄 ?방학|[발밸]렌타인|valentine/],
  [3, /삼일절/],
  [4, /튤립|tulip/],
  [5, /어린이날|근로자의 ?날|가정의 ?달|children'?s day/],
  [6, /현충일|백야|midsummer|midnight sun/],
  [
    7,
    /여름 ?방학|라벤더|summer (?:school (?:holiday|break|vacation)|break)|school summer|lavender/,
  ],
  [8, /광복절/],
  [9, /옥토버 ?페스트|o[kc]toberfest/],
  [10, /개천절|한글날|[할핼]러윈|할로윈|halloween/],
  [11, /수능|thanksgiving/],
];

/** The month in which the holiday or yearly event that `text` names next falls. */
export function findHolidayMonth(text: string, today: string): number | null {
  const getDate = findTableValue(MOVABLE_HOLIDAYS, text);
  if (!getDate) {
    return findTableValue(FIXED_HOLIDAY_MONTHS, text);
  }
  const year = Number(today.slice(0, 4));
  const isNextYear = /내년|next year/.test(text) || getDate(year) < today;
  return getMonth(getDate(isNextYear ? year + 1 : year));
}

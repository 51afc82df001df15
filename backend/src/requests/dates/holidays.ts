import { findKoreanHoliday } from '@duru/core/estimate/korean-holidays';
import { getMonth, listDates } from '@duru/core/time/dates';
import { gregorianEaster } from 'date-easter';

import { findTableValue, regex, type PatternTable } from '../text/patterns';

/** A lunar leap year is the longest wait for any of these holidays. */
const MAX_WAIT_DAYS = 385;

const isKoreanHoliday = (name: string) => (date: string) => findKoreanHoliday(date)?.name === name;

const MOVABLE_HOLIDAYS: PatternTable<(date: string) => boolean> = [
  [
    isKoreanHoliday('Seollal'),
    regex`설날|설 ?(?:연휴|명절)|(?<![가-힣])(?:구정|설(?:에|때)?(?![가-힣]))
      |seoll?al|(?:lunar|korean|chinese) new year`,
  ],
  [isKoreanHoliday('Chuseok'), /추석|한가위|chuseok|korean thanksgiving/],
  [isKoreanHoliday("Buddha's Birthday"), /부처님|석가 ?탄신|buddha'?s birthday/],
  [
    date => gregorianEaster(Number(date.slice(0, 4))).toString() === date,
    /부활절|이스터|\beaster\b|holy week/,
  ],
];

const FIXED_HOLIDAY_MONTHS: PatternTable<number> = [
  [
    12,
    /크리스마스|성탄|클스마스|크마|연말|[올내][해년] ?말|christmas|x-?mas|new year|\bnye\b|hogmanay/,
  ],
  [12, /year[ -]end|end of (?:the|this|next) year/],
  [1, /연초|새해|신정|내년 ?초|겨울 ?방학|early next year|winter (?:school )?(?:break|vacation)/],
  [2, /봄 ?방학|[발밸]렌타인|valentine|카니발|carnival/],
  [3, /삼일절|패트릭 ?데이|las fallas|patrick'?s day/],
  [4, /튤립|[큐쾨]켄호프|tulip|keukenhof|king'?s day/],
  [5, /어린이날|근로자의 ?날|가정의 ?달|children'?s day/],
  [6, /현충일|백야|midsummer|midnight sun/],
  [
    7,
    /여름 ?방학|라벤더|summer (?:school (?:holiday|break|vacation)|break)|school summer|lavender/,
  ],
  [7, /윔블던|산 ?페르민|wimbledon|san fermin|running of the bulls/],
  [8, /광복절|토마티나|토마토 ?축제|프린지|tomatina|\bfringe\b/],
  [9, /옥토버 ?페스트|o[kc]toberfest/],
  [10, /개천절|한글날|[할핼]러윈|할로윈|halloween/],
  [11, /수능|thanksgiving/],
];

/** The month, on or after `minDate`, of the holiday or yearly event that `text` names. */
export function findHolidayMonth(text: string, minDate: string): number | null {
  const isHoliday = findTableValue(MOVABLE_HOLIDAYS, text);
  if (!isHoliday) {
    return findTableValue(FIXED_HOLIDAY_MONTHS, text);
  }
  const date = listDates(minDate, MAX_WAIT_DAYS).find(isHoliday);
  return date ? getMonth(date) : null;
}

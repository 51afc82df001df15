import { formatClockTime } from '@duru/core/time/clock-time';

import { MONTH_NAME } from '../../requests/dates/month-names';
import { regex } from '../../requests/text/patterns';
import { ORDINAL_WORD, parseCount } from './ordinals';
import type { Entity, TaggedText } from './tagged-text';

const TIME_FORMS = [
  /\b(\d\d?)(?:[:.]?(\d\d))? ?([ap]\.?m\b|o' ?clock|oclock)/,
  /\b(\d\d?):(\d\d)()\b/,
  /(?<=\b(?:to|for|is) )(\d\d?)\.(00|15|30|45)()\b/,
  regex`(?<=\b(?:at|before|after|around|until|till|start(?:ing)? from) )(\d\d?)(?:\.(\d\d))?()\b
    (?![/.]\d| (?:st|nd|rd|th|nights?|days?|hours?|min[a-z]*)\b| ${MONTH_NAME})`,
  regex`(?<!\d|[가-힣](?<![전후침녁밤낮]))(\d\d?|${ORDINAL_WORD}) ?시(?![간작장내])(?: ?(반|\d\d?(?=분))분?)?()`,
];

const MORNING =
  /\b(?:morning|start|begin|early|earlier|wake|breakfast)|오전|아침|새벽|시작|출발|일찍/;
const EVENING = /\b(?:evening|night|tonight|afternoon|dinner)\b|오후|저녁|밤|야경/;
/** Nobody means 03:30 by "tickets for 3:30". */
const FIRST_MORNING_HOUR = { usual: 8, early: 5 };

function isAfterNoon(hourText: string, suffix: string, message: string): boolean {
  if (/^[ap]/.test(suffix) || hourText.startsWith('0')) {
    return suffix.startsWith('p');
  }
  if (MORNING.test(message)) {
    return parseCount(hourText) < FIRST_MORNING_HOUR.early;
  }
  return EVENING.test(message) || parseCount(hourText) < FIRST_MORNING_HOUR.usual;
}

export function tagTimes(message: TaggedText): void {
  for (const form of TIME_FORMS) {
    message.tagMatches(form, ([hourText = '', minuteText = '0', suffix = '']): Entity[] => {
      const statedHour = parseCount(hourText);
      const minute = minuteText === '반' ? 30 : Number(minuteText);
      const hour =
        statedHour < 12 && isAfterNoon(hourText, suffix, message.text)
          ? statedHour + 12
          : statedHour;
      return hour < 24 && minute < 60
        ? [{ symbol: 'T', time: formatClockTime(hour * 60 + minute) }]
        : [];
    });
  }
  message.tagMatches(/\b(?:noon|midday)\b|정오/, () => [{ symbol: 'T', time: '12:00' }]);
}

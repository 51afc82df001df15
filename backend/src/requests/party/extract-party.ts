import { sumBy } from '@duru/core/collections';

import { TRIP_TYPES } from './trip-types';
import { findTableValue, regex, toGlobal } from '../text/patterns';
import type { Scanner } from '../text/scanner';
import {
  CHILD_EN,
  CHILD_KO,
  ADULT_KO,
  PARTNER,
  COUPLE,
  PARENTS,
  RELATIVE,
  FRIEND,
} from './companions';

const ABSENT_COMPANION = regex`\b(?:no|without)(?: the| my| our)? ${CHILD_EN}|${CHILD_KO}[은는]? ?(?:없이|없는|두고|빼고|맡기고)`;
const AGE_LIST = /\d+(?:(?:, ?| and | & )\d{1,2}\b(?! ?(?:days|nights|weeks|adults)))*/;
const AGE = regex`\baged?s? ${AGE_LIST}|${AGE_LIST}[ -](?:years?|yrs?)[ -]olds?|\bin (?:our|my|their) \d+ s\b
  |\d+ ?(?:살|세|대|학년|주년)|\d+ ?개월(?= ?(?:된 )?${CHILD_KO})|\d+[ -]months?[ -]old`;

const OTHER_UNIT = regex`[박일주월달개]
  |(?:full |whole |more |ish )?(?:nights?|days?|weeks?|wks?|months?|cities|countries|[nd])\b`;
/** A number that has no other unit and starts no date or range. */
const BARE_COUNT = regex`(\d{1,2})(?![.~/-]?\d|[ -]?${OTHER_UNIT}| (?:to|or) \d)`;
const createRolePattern = (english: RegExp, korean: RegExp) =>
  regex`(?<![\d.])(\d{1,2}) (?:(?:young|little|small|teenage|other|best|close|college|of my) )*${english}
    |${korean}들? ?(?:(\d{1,2}) ?[명인]|${BARE_COUNT})`;
const ADULT_COUNT = createRolePattern(/adults?\b|grown-?ups|seniors?\b/, ADULT_KO);
const CHILD_COUNT = createRolePattern(CHILD_EN, CHILD_KO);
const OTHER_FRIEND_COUNT = regex`\b(?:with|me and|me \+|me plus|i and) (?:my )?(\d{1,2}) (?:[a-z]+ ){0,2}?${FRIEND}
  |(\d{1,2}) ${FRIEND} and (?:i|me)\b
  |${FRIEND}들? ?(\d{1,2}) ?명?(?:이?랑|[과와]|하고| ?데리고)`;
const PARENT_COUNT = /(?:부모님|어르신) ?(\d) ?분/;
const PARENT_AND_CHILD =
  /(?<!my )\b(?:mother|m[ou]m|father|dad)(?:[ -]| and | & )(?:daughter|son)\b/;
const COUPLE_COUNT = /(\d) ?(?:couples|커플|쌍)/;
const OTHER_COUPLE = /\banother couple\b|(?:친구|동생|언니|누나|형)네? ?(?:커플|부부)/;
const STATED_TOTAL = regex`\b(?:family|group|party|total) of ${BARE_COUNT}|(\d+) of us\b
  |(?:총|모두|포함|전부|합쳐서?) ?(\d+) ?[명인]|(\d+) ?(?:인 ?가족|식구|명이서)|인원[은수는: ]*${BARE_COUNT}
  |\b(?:travell?ers|people|pax): ?${BARE_COUNT}|(?<=\b(?:friends|people|students) )x ${BARE_COUNT}`;
const HEAD_COUNT = regex`(?<![\d.])(\d+)[ -]?(?:명|인(?![실당])|사람
  |(?:people|persons?|ppl|pax|travell?ers?|guests|students|guys|girls|lads|boys|women|men|ladies)\b)
  |(?<![\d.])(\d+) (?:(?:best|close|college|old) )?(?=[a-z])${FRIEND}`;
const IMPLICIT_COUNT = regex`\b(?:for|we are|we're) ${BARE_COUNT}`;
const SOLO = /\b(?:solo|alone|by myself|on my own|just me)\b|혼자|홀로|혼행|혼여|솔로/;
const ONE_FRIEND =
  /\bmy (?:best )?(?:friend|(?:room)?mate|buddy|bestie|colleague|coworker)\b|친구(?:랑|와|하고) [나저](?:랑|\s|$)/;
const ONE_CHILD =
  /\b(?:son|daughter|baby|toddler|(?<=(?:our|my) )(?:kid|child))\b|[아애]기(?!들)|(?<=_ )아이(?!들)|아들(?!들)|딸(?![들기린])/;
const WITH_ONE_CHILD = /\bmy (?:[a-z]+ )?(?:son|daughter)\b(?! and (?!i\b|me\b))/;
const ANY_CHILD = regex`\b${CHILD_EN}|${CHILD_KO}`;
const UNCOUNTED_GROUP = regex`${ANY_CHILD}|${FRIEND}|\bfamily|가족`;

const sumCounts = (counts: number[]) => sumBy(counts, count => count);

/** The adults that wording such as `with my wife` or `엄마랑` implies, the writer included. */
function countImpliedAdults(text: string): number | null {
  const relativeCount = new Set(text.match(toGlobal(RELATIVE))).size;
  const partnerCount = PARTNER.test(text) || (COUPLE.test(text) && relativeCount === 0) ? 1 : 0;
  if (relativeCount + partnerCount === 0) {
    return null;
  }
  return 1 + relativeCount + partnerCount + (PARENTS.test(text) ? 2 : 0);
}

function extractStatedCount(scanner: Scanner): number | null {
  const pairSize = scanner.takeAll(PARENT_AND_CHILD).length > 0 ? 2 : undefined;
  const [total = pairSize] = scanner.takeNumbers(STATED_TOTAL);
  const [companionCount] = [
    ...scanner.takeNumbers(OTHER_FRIEND_COUNT),
    ...scanner.takeNumbers(PARENT_COUNT),
  ];
  const [coupleCount = OTHER_COUPLE.test(scanner.text) ? 2 : 0] = scanner.takeNumbers(COUPLE_COUNT);
  const adultCount = sumCounts(scanner.takeNumbers(ADULT_COUNT));
  const childCount = sumCounts(scanner.takeNumbers(CHILD_COUNT));
  const [headCount] = scanner.takeNumbers(HEAD_COUNT);
  if (total) {
    return total;
  }
  if (adultCount > 0) {
    return adultCount + childCount;
  }
  if (headCount) {
    return headCount;
  }
  if (coupleCount > 0) {
    return 2 * coupleCount + childCount;
  }
  const impliedCount = countImpliedAdults(scanner.text);
  if (companionCount) {
    return companionCount + (impliedCount ?? 1);
  }
  const knownChildCount = childCount || new Set(scanner.text.match(toGlobal(ONE_CHILD))).size;
  return impliedCount && knownChildCount > 0 ? impliedCount + knownChildCount : null;
}

/** Reads the trip type and any stated party size. Run it before dates: `family of 4 June`. */
export function extractParty(scanner: Scanner) {
  scanner.takeAll(ABSENT_COMPANION);
  const tripType = findTableValue(TRIP_TYPES, scanner.text);
  const hasGroup = UNCOUNTED_GROUP.test(scanner.text);
  scanner.takeAll(AGE);
  return { tripType, hasGroup, statedCount: extractStatedCount(scanner) };
}

/** The party size. Run it after dates, which `for 3 October` would otherwise lose a day to. */
export function countTravellers(
  scanner: Scanner,
  party: ReturnType<typeof extractParty>,
): number | null {
  const count = party.statedCount ?? scanner.takeNumbers(IMPLICIT_COUNT)[0];
  if (count) {
    return count;
  }
  if (party.tripType === 'honeymoon' || ONE_FRIEND.test(scanner.text)) {
    return 2;
  }
  if (WITH_ONE_CHILD.test(scanner.text)) {
    return 2;
  }
  if (party.hasGroup) {
    return null;
  }
  return countImpliedAdults(scanner.text) ?? (SOLO.test(scanner.text) ? 1 : null);
}

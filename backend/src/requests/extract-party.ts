import { sumBy } from '@duru/core/collections';
import type { TripType } from '@duru/core/trip/trip';

import { findTableValue, regex, toGlobal, type PatternTable } from './text/patterns';
import type { Scanner } from './text/scanner';

const CHILD_EN =
  /(?:kid|toddler|infant|teen|teenager|son|daughter)s?\b|child(?:ren)?\b|bab(?:y|ies)\b/;
const CHILD_KO = regex`아이(?![스디폰템돌])들?|(?<![가-힣])(?:애(?:들|기)?(?![가-힣](?<![랑와과하데]))|딸(?![기린]))
  |아기|아들|자녀|어린이(?!날)|아동|유아|소아|청소년|[초중고]딩|초등학?생|중학생|고등학생`;
const ADULT_KO = /성인|어른|대인/;
const PARTNER = regex`\b(?:wife|husband|hubby|spouse|partner|[gb]f|(?:girl|boy)friend|fiancee?)\b
  |남편|아내|와이프|신랑|배우자|[여남]자 ?친구|[여남]친|애인|연인|짝꿍|오빠|여보|집사람`;
/** `결혼 _` is `결혼 5주년` once its number has been read. */
const COUPLE =
  /\bcouple\b(?! of)|\bcouple'?s\b|\banniversary|\bbabymoon|커플|부부|모녀|모자 ?여행|부자 ?여행|부녀|결혼 ?(?:_|기념)/;
const PARENTS = /\b(?:grand)?parents\b|\bin-laws\b|부모|엄빠|어르신/;
const RELATIVE = regex`\b(?:m[ou]m|mother|dad|father|sister|brother|aunt|uncle|cousin|grand(?:ma|pa|mother|father))\b
  |엄마|어머[니님]|아빠|아버[지님]|할머니|언니|누나|이모|고모|삼촌|사촌|동생|장모님|(?<![가-힣])형(?=이랑|과|하고)`;
const FRIEND = regex`\b(?:friends?|mates?|budd(?:y|ies)|pals|besties?|(?:class|room|flat|team)mates|colleagues|coworkers)\b
  |(?<![여남]자 ?)친구|동기|동창|동료|절친|베프|룸메|선배|후배|지인|동호회`;

const TRIP_TYPES: PatternTable<TripType> = [
  [
    'honeymoon',
    regex`(?:honey|mini) ?moon|newly ?wed|(?:just|just got|getting) married|after (?:our|the) wedding
      |신혼|신행|예비 ?(?:부부|신[랑부])|결혼 ?(?:하는|예정|앞)|허니문|결혼식 ?(?:끝|마치|올리|후|직후)`,
  ],
  [
    'family',
    regex`\bfamil(?:y|ies)|\b${CHILD_EN}|${CHILD_KO}|${PARENTS}|${RELATIVE}|\bgenerations|\bsiblings|\bsisters
      |\b(?:\d|1[0-7])[ -](?:years?|yrs?)[ -]olds?|가족|식구|효도|모녀|부녀|자매|남매|형제|환갑|칠순|팔순|조카|손[주자녀]|[3삼]대[가 ]|\b(?:niece|nephew|aunt|uncle|cousin|grandkid)`,
  ],
  ['backpack', /back ?pack|배낭|베낭|백패[킹커]/],
  [
    'friends',
    regex`${FRIEND}|우정|\b(?:girls|guys|boys|lads)'? (?:trip|weekend|getaway|holiday)|\bbachelor|\b(?:stag|hen) (?:do|party)`,
  ],
];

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
  const adultCount =
    sumCounts(scanner.takeNumbers(ADULT_COUNT)) + 2 * sumCounts(scanner.takeNumbers(COUPLE_COUNT));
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

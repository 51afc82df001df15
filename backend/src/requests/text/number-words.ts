import { regex, splitList, toGlobal } from './patterns';

const ENGLISH_NUMBERS = splitList(`one, two, three, four, five, six, seven, eight, nine, ten,
  eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`);
const ENGLISH_TENS = splitList('ten, twenty, thirty, forty, fifty, sixty');
const NATIVE_PREFIXES = splitList('한, 두, 세, 네, 다섯, 여섯, 일곱, 여덟, 아홉');
const NATIVE_NOUNS = splitList('하나, 둘, 셋, 넷, 다섯, 여섯, 일곱, 여덟, 아홉');
const NATIVE_DAYS = splitList('하루, 이틀, 사흘, 나흘, 닷새, 엿새, 이레, 여드레, 아흐레');
const SINO_DIGITS = [...'일이삼사오육칠팔구'];
const SINO_MULTIPLIERS: Record<string, number> = { 십: 10, 백: 100, 천: 1000 };
const SINO_GROUPS: Record<string, number> = { 만: 1e4, 억: 1e8 };

const matchAny = (words: string[]) => new RegExp(words.join('|'));
/** Each list counts from 1, so a missing word is 0. */
const getValue = (words: string[], word = '') => words.indexOf(word) + 1;

/** Reads digits, Sino-Korean numerals or a mix of them, such as `1천5백만`. */
export function parseNumeral(numeral: string): number {
  let total = 0;
  let group = 0;
  let digits = 0;
  for (const token of numeral.match(/\d+(?:\.\d+)?|[가-힣]/g) ?? []) {
    if (SINO_GROUPS[token]) {
      total += (group + digits || 1) * SINO_GROUPS[token];
      group = digits = 0;
    } else if (SINO_MULTIPLIERS[token]) {
      group += (digits || 1) * SINO_MULTIPLIERS[token];
      digits = 0;
    } else {
      digits = getValue(SINO_DIGITS, token) || Number(token);
    }
  }
  return total + group + digits;
}

const COUNTER =
  /명(?![소절품물화])|사람|식구|가족|커플|쌍|분(?!위)|달(?![러리라])|주(?![말변요세제])|밤/;
const SINO_NUMBER = /[이삼사오육]?십[일이삼사오육칠팔구]?|[일이삼사오육칠팔구]/;

type Rewrite = [RegExp, (match: string, ...groups: (string | undefined)[]) => string];

const REWRITES: Rewrite[] = [
  [
    regex`\b(${matchAny(ENGLISH_TENS.slice(1))})(?:[ -](${matchAny(ENGLISH_NUMBERS)}))?\b`,
    (_, tens, ones) => String(10 * getValue(ENGLISH_TENS, tens) + getValue(ENGLISH_NUMBERS, ones)),
  ],
  [regex`\b${matchAny(ENGLISH_NUMBERS)}\b`, word => String(getValue(ENGLISH_NUMBERS, word))],
  [/\b(?:a )?couple (?:of )?(?=days|nights|weeks|months)/, () => '2 '],
  [/\b(?:a )?few (?=days|nights|weeks)/, () => '3 '],
  [/\ba dozen\b/, () => '12'],
  [/\bhalf a month|보름/, () => '15 days '],
  [/\b(?:(?:a|1) )?fortnight/, () => '2 weeks'],
  [/\b(?:a|the) (?:whole|full|entire|single) (?=week\b|month\b)/, () => '1 '],
  [/\ba (?:[a-z]+ )?(?=week\b|month\b)/, match => `${match.slice(2)}1 `],
  [/(?<!\d[ -])\b(week|month)[ -]?long/, (_, unit) => `1 ${unit}`],
  [/^week\b/, () => '1 week'],
  [/\ban? (?=(?:friend|kid|child|baby|toddler|infant|teenager)\b(?![ -]friendly))/, () => '1 '],
  [/한두(?= ?[달주])/, () => '1~2'],
  [/두세(?= ?[달주명])/, () => '2~3'],
  [/서너(?= ?[달주명])/, () => '3~4'],
  [/석(?= ?달)/, () => '3'],
  [/하룻밤/, () => '1박'],
  [regex`(${matchAny(NATIVE_DAYS)}) ?밤`, (_, days) => `${getValue(NATIVE_DAYS, days)}박`],
  [/(?<![가-힣])유월/, () => '6월'],
  [/(?<![가-힣])시월/, () => '10월'],
  [
    // An adjective can end in 한, as in 따뜻한 달, so a numeral inside a word must touch its counter.
    regex`(?:(?<![가-힣])|(?=\S{1,3}${COUNTER}))(열 ?)?(${matchAny(NATIVE_PREFIXES)}) ?(?=${COUNTER})`,
    (_, ten, ones) => String((ten ? 10 : 0) + getValue(NATIVE_PREFIXES, ones)),
  ],
  [regex`열 ?(?=${COUNTER})`, () => '10'],
  [
    regex`(?<![가-힣](?<!단|아이|애|애들|친구|어른|성인|여자|남자|가족|딸|아들|랑|우리|저희))
      (${matchAny(NATIVE_NOUNS)})(?![가-힣](?<![이서과와랑만데]))(?! ?[다중](?![가-힣]))`,
    (_, word) => `${getValue(NATIVE_NOUNS, word)}${word === '하나' ? '' : '명'}`,
  ],
  [/열흘/, () => ' 10 days '],
  [
    regex`(열 ?)?(${matchAny(NATIVE_DAYS)})(?!에? ?(?:예산|경비)? ?\d)`,
    (_, ten, days) => ` ${(ten ? 10 : 0) + getValue(NATIVE_DAYS, days)} days `,
  ],
  [
    regex`(?<![가-힣\d](?<!박))${SINO_NUMBER}(?=박(?!물)|일(?![정단본])|월|개월|주(?![가-힣](?<![간반동정])))
      |[일이삼사](?=주일)`,
    numeral => String(parseNumeral(numeral)),
  ],
  [/(\d+) and a half/, (_, count) => `${count}.5`],
  [
    /(\d+) ?(weeks?|months?|주일?|달|개월) ?(?:and a half|반)/,
    (_, count, unit) => `${count}.5 ${unit}`,
  ],
];

/** Writes English and Korean number words as digits, so that extractors read only digits. */
export function replaceNumberWords(text: string): string {
  return REWRITES.reduce(
    (result, [pattern, rewrite]) => result.replace(toGlobal(pattern), rewrite),
    text,
  ).replace(/ +/g, ' ');
}

import { convertToKrw, type Rates } from '@duru/core/money/money';

import { parseNumeral } from './text/number-words';
import { findTableValue, regex, toGlobal, type PatternTable } from './text/patterns';
import type { Scanner } from './text/scanner';

const CURRENCIES: PatternTable<string> = [
  ['KRW', /₩|원|\b(?:krw|won)\b/],
  ['EUR', /€|유로|\beur(?:os?)?\b/],
  ['USD', /\$|달러|불(?![가-힣](?<![로이정]))|\b(?:usd|(?:us )?dollars?|bucks)\b/],
  ['GBP', /£|파운드|\b(?:gbp|(?:british )?pounds?|quid)\b/],
  ['CHF', /프랑|\b(?:chf|(?:swiss )?francs?)\b/],
  ['CZK', /코루나|\b(?:czk|korunas?)\b/],
  ['HUF', /포린트|\b(?:huf|forints?)\b/],
  ['PLN', /즈워티|\b(?:pln|zlotys?)\b/],
  ['TRY', /리라|\blira\b/],
  ...['DKK', 'SEK', 'NOK', 'ISK', 'RON', 'BAM', 'MKD', 'RSD'].map(
    code => [code, new RegExp(`\\b${code.toLowerCase()}\\b`)] as const,
  ),
];
const MULTIPLIERS: PatternTable<number> = [
  [1e3, /^(?:k|thousand|grand)$/],
  [1e6, /^m/],
];

const CURRENCY = new RegExp(CURRENCIES.map(([, pattern]) => pattern.source).join('|'));
const DIGITS = /\d+(?:\.\d+)?/;
const KOREAN_NUMERAL = regex`(?:${DIGITS} ?[십백천만억]+(?: (?=\d+[십백천만]))?)+(?:[일이삼사오육칠팔구][십백천만]+)*
  |(?<![가-힣](?<!예산|인당))(?:[일이삼사오육칠팔구]?[십백천])+ ?만`;
const BUDGET_CUE =
  /예산[은이]?|경비[는가]?|비용|인당|합[쳐해]서?|\bbudget(?: of| is)?|\bunder|\bmax|\bup to/;
const BUDGET_FILLER =
  /(?:약|총|대략|최대|다|합[쳐해]서?|(?:항공권?|비행기) ?(?:포함|제외)|about|around|roughly) /;
const MULTIPLIER = /(?:k|thousand|grand|m|mil|million)\b/;
/** A range counts as its upper bound. */
const LOWER_BOUND = regex`${DIGITS} ?[-~] ?(?=\d{3})`;
/** In `for 2 $3000`, the sign belongs to the second number. */
const CURRENCY_SUFFIX = regex`${CURRENCY}(?!\d{3})`;
/** A number is money only with a word such as 예산, a currency or a multiplier. */
const MONEY_SIGNAL = regex`${BUDGET_CUE}\D{0,9}\d{3}
  |(?![가-힣])${CURRENCY} ?\d
  |${LOWER_BOUND}?${KOREAN_NUMERAL}
  |${LOWER_BOUND}?${DIGITS} ?(?:${CURRENCY_SUFFIX}|${MULTIPLIER})`;
const MONEY = regex`(?<![\d.])(?=${MONEY_SIGNAL})
  (?:${BUDGET_CUE}:? ?${BUDGET_FILLER}{0,3})?
  (?:(?<prefix>${CURRENCY}) ?)?
  ${LOWER_BOUND}?(?<numeral>${KOREAN_NUMERAL}|${DIGITS})
  (?: (?<multiplier>${MULTIPLIER}))?
  (?: ?(?<suffix>${CURRENCY_SUFFIX}))?`;

const PER_PERSON = /인당|각자|두당|\b(?:per (?:person|head)|pp|a head|a person)\b/;
/** `1인당`, `1명당`, and the 1인 of `1인 350`. Their 1 is not the party's size. */
const ONE_PERSON_RATE = regex`(?<!\d)1 ?(?:인|명|사람)
  (?: ?당|(?: ?(?:예산|경비|기준|에)[은는]?)*(?= ?(?:\d+ ?[백천만]|\d{3}(?!\d))))`;
/** The 1 of `1박 20만원`, which is not a length. */
const ONE_NIGHT_RATE = /(?<!\d)1(?= ?박 ?당|박에? ?(?:예산|기준)? ?\d+ ?[백천만])/;
/** `1200 예산으로` and `400 이내` mean `예산 1200` and `예산 400`. */
const CUE_AFTER_AMOUNT =
  /(?<![\d.€$£~-])(?!20[23]\d)(\d{3,4}) ?(?:예산|경비|이[내하]|정도|안[쪽으에]|선|내외|미만)/;
/** The 천이백 of `예산 천이백`, which is in 만원. */
const NUMERAL_WITHOUT_UNIT = regex`(?<=${BUDGET_CUE} ?${BUDGET_FILLER}?)(?:[일이삼사오육칠팔구]?[십백천])+
  (?=$|[^가-힣]|정도|쯤|까지|으로|이[내하]|안)(?! 만)`;
const EACH_AFTER = /^ ?(?:each\b|씩)/;
const PER_DAY = /하루에?|1일 ?(?:예산|경비)|\b(?:(?:per|a) day|daily)\b|\/ ?day\b/;
const ROOM_RATE_BEFORE = /(?:_ 박[에당]?|숙소[는비]?|숙박비?|호텔은?) ?$/;
const ROOM_RATE_AFTER = /^ ?(?:per|a|\/) ?night/;
/** Below this, a Korean amount without a unit is in 만원 and an English one is in euros. */
const MIN_PLAIN_KRW = 100_000;
const MAN_WON = 10_000;

export interface Budget {
  amountKrw: number;
  isPerPerson: boolean;
  isPerDay: boolean;
}

function convertAmount(match: RegExpExecArray, rates: Rates): number | null {
  const { prefix, suffix, numeral = '', multiplier = '' } = match.groups ?? {};
  const amount = parseNumeral(numeral) * (findTableValue(MULTIPLIERS, multiplier) ?? 1);
  let currency = findTableValue(CURRENCIES, suffix ?? prefix ?? '');
  if (!currency && (amount >= MIN_PLAIN_KRW || numeral.includes('만'))) {
    return amount;
  }
  if (!currency && /[가-힣]/.test(match[0])) {
    return amount * MAN_WON;
  }
  currency ??= 'EUR';
  return currency === 'KRW' || currency in rates ? convertToKrw({ amount, currency }, rates) : null;
}

function getTextAfter(match: RegExpExecArray): string {
  return match.input.slice(match.index + match[0].length);
}

function isRoomRate(match: RegExpExecArray): boolean {
  return (
    ROOM_RATE_BEFORE.test(match.input.slice(0, match.index)) ||
    ROOM_RATE_AFTER.test(getTextAfter(match))
  );
}

export function extractBudget(scanner: Scanner, rates: Rates): Budget | null {
  scanner.text = scanner.text.replace(toGlobal(ONE_PERSON_RATE), ' 인당');
  scanner.text = scanner.text.replace(CUE_AFTER_AMOUNT, '예산 $1 ');
  scanner.text = scanner.text.replace(NUMERAL_WITHOUT_UNIT, '$&만');
  const hasPerPersonCue = PER_PERSON.test(scanner.text);
  scanner.takeAll(ONE_NIGHT_RATE);
  const match = scanner.takeAll(MONEY).find(candidate => !isRoomRate(candidate));
  const amountKrw = match && convertAmount(match, rates);
  if (!match || !amountKrw) {
    return null;
  }
  return {
    amountKrw,
    isPerPerson: hasPerPersonCue || EACH_AFTER.test(getTextAfter(match)),
    isPerDay: scanner.takeAll(PER_DAY).length > 0,
  };
}

import { anyOf, regex } from '../text/patterns';
import { isWithin } from './destinations';
import type { Mention } from './mentions';

const ENGLISH_FILLER = regex`(?: (?:to|go|going|visit|visiting|see|include|including|need|for|in|of
  |the|more|any|back|stops?|interested|interest|keen on|through|via|do
  |so|too|that|really|very|a fan|bother with|fussed|bothered|about|crowds))*`;
const EXCLUSION_CUE = anyOf({
  negation:
    /no|not|nothing|none|nor|neither|without|(?:don'?t|do not) (?:want|need|like|care|include|go)/,
  verb: /exclud(?:e|ing)|excl\.?|skip(?:ping)?|avoid(?:ing)?|omit|drop|(?:leave|leaving|cut) out/,
  exception: regex`except|minus|other than|(?:apart|away) from|outside|besides|beyond|instead of
    |rather than|(?:any|every)(?:where|thing)(?: in [a-z]+)? but`,
  dislike: /hate|(?:tired|sick|enough|bored|steer clear) of/,
  visited: /(?:already|'ve|have) (?:been|seen|done|did|visited|saw|went)|been to/,
});
const EXCLUDED_BEFORE = regex`\b${EXCLUSION_CUE}${ENGLISH_FILLER}:? $`;
const NEGATED_BEFORE = regex`(?:\bnever|\bnot|n'?t) (?:want to |to )?
  (?:skip|leave out|drop|exclude|been|seen|visited)${ENGLISH_FILLER} $`;

const KOREAN_FILLER = regex`(?:쪽|지역)?[은는을를이가만도에엔]{0,2} ?
  (?:(?:이미|벌써|전에|예전에|작년에|지난번에?|저번에|이번엔|이번에는?|많이|자주|(?:여러|몇|[한두세네\d]) ?번(?:이나)?|절대|좀|꼭|그냥) ?)*`;
const EXCLUSION_CUE_KO = anyOf({
  verb: /빼|뺀|뺄|제외|말고|스킵|생략|피[해하]|거르|x(?![a-z]| ?\d)/,
  negation: /안 ?[가갈간들넣]|가지 ?[않말]|없이|없는|대신|이?외에?(?![가-힣])|아닌/,
  dislike: /(?:가기 )?싫|별로|필요 ?없|관심 ?없/,
  visited: /가 ?봤|가 ?봐서|다녀[왔와]|갔다 ?[왔와]|갔었|갔으니|갔어서/,
});
const EXCLUDED_AFTER = anyOf({
  korean: regex`^ ?${KOREAN_FILLER}${EXCLUSION_CUE_KO}|^[은는] ?패스`,
  afterReasonKo: regex`^[은는] ?(?:[가-힣]+ ){0,3}?(?:[가-힣]+(?:서|니까?)|[가-힣]*때문에)
    [ ]${KOREAN_FILLER}(?:빼|뺄|제외|스킵|생략|패스|싫|별로|됐|안 ?[가갈])`,
  visited: /^ (?:last (?:year|time)|already)\b/,
  passive:
    /^[ ,(]*(?:is |are )?(?:excluded|not (?:needed|necessary|included)|already (?:done|seen|visited))/,
  verdict:
    /^ (?:a miss|is overrated|(?:doesn'?t|does not) (?:interest|appeal)|(?:isn'?t|is not) for (?:me|us))\b/,
  byPronoun:
    /^[a-z ,']{0,25}\b(?:leave (?:it|them|that) out|(?:skip|exclude|avoid) (?:it|them|that|those))\b/,
});
const NEGATED_AFTER = regex`^ ?${KOREAN_FILLER}
  (?:빼지|빼놓|빼먹|빼면 ?(?:안|섭섭|서운|아쉽|아쉬)|뺄 수 없|제외하지|말고도|외에도|안 ?가 ?[봤봐본])
  |^[^,.]{0,25}(?:\bagain\b|\bgo back\b|\bloved\b|또 |다시)`;

const CONJUNCTION_GAP = /^,? ?(?:and|or|nor|[/&·+]|이?랑|하고|이?나|[와과]|및) ?(?:the )?$/;
const PLAIN_GAP = /^,? ?$/;
/** In `no Milan, Rome is a must`, Rome starts a new clause. */
const NEW_CLAUSE_AFTER = /^ (?:is|would|instead|only|first|yes|definitely|for sure|a must)\b/;

/**
 * Extends an exclusion from `mentions[index]` along its list, in the direction of `step`.
 * Without a conjunction, as in `서유럽 파리 런던 빼고`, the list must be part of a wider destination.
 */
function listExcludedRun(mentions: readonly Mention[], index: number, step: 1 | -1): Mention[] {
  const mention = mentions[index];
  const next = mentions[index + step];
  if (!mention || !next) {
    return mention ? [mention] : [];
  }
  const gap = step === 1 ? mention.after : mention.before;
  const isSameKind = next.destination.kind === mention.destination.kind;
  const isInWiderDestination = mentions.some(other =>
    isWithin(next.destination, other.destination),
  );
  const continues =
    next.start === mention.start ||
    (CONJUNCTION_GAP.test(gap) &&
      !isWithin(mention.destination, next.destination) &&
      (isSameKind || isInWiderDestination)) ||
    (PLAIN_GAP.test(gap) &&
      isSameKind &&
      isInWiderDestination &&
      !NEW_CLAUSE_AFTER.test(next.after));
  return [mention, ...(continues ? listExcludedRun(mentions, index + step, step) : [])];
}

function findRefusedMentions(mentions: readonly Mention[]): Mention[] {
  return mentions.flatMap(({ before, after, destination }, index) => {
    const isRefusal = /\b(?:no|not|n'?t)\b/.test(before);
    if (
      destination.kind === 'europe' ||
      NEGATED_BEFORE.test(before) ||
      (NEGATED_AFTER.test(after) && !isRefusal)
    ) {
      return [];
    }
    if (EXCLUDED_BEFORE.test(before)) {
      return listExcludedRun(mentions, index, 1);
    }
    return EXCLUDED_AFTER.test(after) ? listExcludedRun(mentions, index, -1).reverse() : [];
  });
}

/** The mentions of places that the traveller does not want to visit. */
export function findExcludedMentions(mentions: readonly Mention[]): Mention[] {
  const refused = findRefusedMentions(mentions);
  const accepted = mentions.filter(mention => !refused.includes(mention));
  // `로마 4박 바티칸 빼고` refuses a sight that is an alias of the city, and not the city.
  return refused.filter(
    ({ key, destination }) =>
      !accepted.some(other => other.destination === destination && other.key !== key),
  );
}

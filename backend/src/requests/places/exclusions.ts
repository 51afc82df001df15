import { regex } from '../text/patterns';
import { isWithin, type Mention } from './mentions';

const ENGLISH_FILLER = regex`(?: (?:to|go|going|visit|visiting|see|include|including|need|for|in|of
  |the|more|any|back|stops?|interested|interest|keen on|through|via|do
  |so|too|that|really|very|a fan|bother with|crowds))*`;
const VISITED_BEFORE = regex`(?:already|'ve|have) (?:been|seen|done|did|visited|saw|went)|been to`;
const EXCLUDED_BEFORE = regex`\b(?:no|not|nor|neither|without|except|exclud(?:e|ing)|excl\.?|minus
  |skip(?:ping)?|avoid(?:ing)?|omit|drop|(?:leave|leaving|cut) out|other than|(?:apart|away) from
  |outside|besides|beyond|instead of|rather than|(?:any|every)(?:where|thing)(?: in [a-z]+)? but
  |(?:don'?t|do not) (?:want|need|like|care|include|go)|hate|(?:tired|sick|enough|bored) of|${VISITED_BEFORE})
  ${ENGLISH_FILLER}:? $`;
const NEGATED_BEFORE = regex`(?:\bnever|\bnot|n'?t) (?:want to |to )?
  (?:skip|leave out|drop|exclude|been|seen|visited)${ENGLISH_FILLER} $`;

const KOREAN_FILLER = regex`(?:쪽|지역)?[은는을를이가만도에엔]{0,2} ?
  (?:(?:이미|벌써|전에|예전에|작년에|지난번에?|저번에|이번엔|이번에는?|많이|여러 ?번|절대|좀|꼭|그냥) ?)*`;
const EXCLUDED_AFTER = regex`^ ?${KOREAN_FILLER}
  (?:빼|뺀|뺄|제외|말고|스킵|생략|안 ?[가갈간들넣]|가지 ?[않말]|(?:가기 )?싫|별로|필요 ?없|관심 ?없|없이|없는
    |대신|이?외에?(?![가-힣])|아닌|피[해하]|가 ?봤|가 ?봐서|다녀[왔와]|갔다 ?[왔와]|갔었|x(?![a-z]| ?\d))
  |^[은는] ?(?:[가-힣]+ ){0,3}?(?:[가-힣]+(?:서|니까?) (?:빼|제외|스킵|패스))|^[은는] ?패스
  |^ (?:last (?:year|time)|already)\b
  |^[ ,(]*(?:is |are )?(?:excluded|not (?:needed|necessary|included)|already (?:done|seen|visited))
  |^[a-z ,']{0,25}\b(?:leave (?:it|them|that) out|(?:skip|exclude|avoid) (?:it|them|that|those))\b`;
const NEGATED_AFTER = regex`^ ?${KOREAN_FILLER}
  (?:빼지|빼놓|빼먹|빼면 안|뺄 수 없|제외하지|말고도|외에도|안 ?가 ?[봤봐본])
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

/** The mentions of places that the traveller does not want to visit. */
export function findExcludedMentions(mentions: readonly Mention[]): Mention[] {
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

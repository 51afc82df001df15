import { anyOf, regex } from '../../requests/text/patterns';
import { narrowCandidates } from '../narrow-candidates';
import { classifyClause } from './classify-clause';
import type { ClauseContext } from './clause-facts';
import { joinClauses, type Clause, type TaggedText } from './tagged-text';
import { KEEP, REMOVE } from './wording/changes';

/** "The Louvre and the Orsay" is a list within one request. */
const LIST_GAP = regex`(?<=P(?: (?:museum|cathedral|church|park|market|gardens?))?,?) (?:and )?(?:the )?P
  |(?<=D,?) (?:and )?D|(?<=C,?) (?:and )?C|(?<=[PDC],)[PDC]`;
const KOREAN_CONJUNCTION = anyOf({
  afterVerb:
    /(?<=(?:[빼넣주기꾸리이우짜루추가들두]|(?<![PCDT])하)고|줘|주세요|다음에)(?= (?!싶|있|나서|그 ?자리))/,
  betweenQuestions: /(?<=(?:휴무일|시간|입장료|가격|가는 ?법)(?:이?랑|하고|[과와]))(?= )/,
});
const BOUNDARY = regex`(?!${LIST_GAP})
  (?:(?<=[,;.!?])(?![,;.!?\d])|(?= (?:and|then|also|plus|but|&) )|${KOREAN_CONJUNCTION})`;

/** Splits a message into requests. A part that asks for nothing by itself joins its neighbour. */
export function splitRequests(message: TaggedText, context: ClauseContext): Clause[] {
  const requests: Clause[] = [];
  let prefix: Clause | null = null;
  let { hasFocusSubject } = context;

  const parts = message.splitClauses(BOUNDARY);
  // In "keep the Louvre but drop the Orsay", the Louvre must not join the removal.
  const isKept = (part: Clause) =>
    part.places.length + part.cityIds.length > 0 &&
    KEEP.test(part.text) &&
    classifyClause(part, context) === 'unknown';
  const hasRemoval = parts.some(({ text }) => REMOVE.test(text));

  for (const part of hasRemoval ? narrowCandidates(parts, other => !isKept(other)) : parts) {
    const clause: Clause = prefix ? joinClauses(prefix, part) : part;
    const kind = classifyClause(part, { ...context, hasFocusSubject });
    hasFocusSubject ||= part.places.length > 0;
    prefix = kind === 'unknown' ? clause : null;
    if (!prefix) {
      requests.push(clause);
    }
  }

  if (prefix) {
    const lastRequest = requests.pop();
    requests.push(lastRequest ? joinClauses(lastRequest, prefix) : prefix);
  }
  return requests;
}

import { regex } from '../../requests/text/patterns';
import { classifyClause, type ClauseContext } from './classify-clause';
import { joinClauses, type Clause, type TaggedText } from './tagged-text';

/** "The Louvre and the Orsay" is a list within one request. */
const LIST_GAP = regex`(?<=P(?: (?:museum|cathedral|church|park|market|gardens?))?,?) (?:and )?(?:the )?P|(?<=D,?) (?:and )?D|(?<=C,?) (?:and )?C|(?<=[PDC],)[PDC]`;
const KOREAN_CONJUNCTION = regex`(?<=(?:[빼넣주기꾸리이우짜루추가들]|(?<![PCDT])하)고|줘|주세요|다음에)(?= (?!싶|있|나서))`;
const BOUNDARY = regex`(?!${LIST_GAP})(?:(?<=[,;.!?])(?![,;.!?\d])|(?= (?:and|then|also|plus|but|&) )|${KOREAN_CONJUNCTION})`;

/** Splits a message into requests. A part that asks for nothing by itself joins its neighbour. */
export function splitRequests(message: TaggedText, context: ClauseContext): Clause[] {
  const requests: Clause[] = [];
  let prefix: Clause | null = null;
  let { hasFocusSubject } = context;

  for (const part of message.splitClauses(BOUNDARY)) {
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

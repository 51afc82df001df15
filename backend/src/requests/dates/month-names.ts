import { regex, splitList } from '../text/patterns';

const MONTH_PREFIXES = splitList('jan, feb, mar, apr, may, jun, jul, aug, sep, oct, nov, dec');

const MAY_AS_MONTH = regex`(?<!\b(?:i|we|you|it|they|he|she|who|that) )may
  (?! (?:i|go|be|have|want|need|not|also|visit|add|travel|join|come|take|skip|rent|as well)\b)
  |(?<=\b(?:in|of|next|this|early|mid|late) )may`;

export const MONTH_NAME = regex`\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|${MAY_AS_MONTH}
  |june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b`;

/** Reads a month's number or its English name. */
export function parseMonth(month: string): number {
  return Number(month) || MONTH_PREFIXES.indexOf(month.slice(0, 3)) + 1;
}

import { toGlobal } from './patterns';

/** Stands for text that has been read. It keeps the words on either side apart. */
export const CONSUMED_MARK = '_';

/** The text that no extractor has read yet, so that each number gets one meaning. */
export class Scanner {
  text: string;

  constructor(text: string) {
    this.text = text;
  }

  /** Returns every match of `pattern` and removes them from `text`. */
  takeAll(pattern: RegExp): RegExpExecArray[] {
    const matches = [...this.text.matchAll(toGlobal(pattern))];
    if (matches.length > 0) {
      this.text = this.text.replace(toGlobal(pattern), ` ${CONSUMED_MARK} `).replace(/ +/g, ' ');
    }
    return matches;
  }

  /** Like `takeAll`, for a pattern in which each alternative captures one number. */
  takeNumbers(pattern: RegExp): number[] {
    return this.takeAll(pattern).map(match => Number(match.slice(1).find(Boolean)));
  }
}

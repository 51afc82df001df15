/**
 * A template tag that composes a regular expression from others, each as a non-capturing group.
 * Line breaks and the indentation after them are ignored.
 */
export function regex(strings: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  const groups = parts.map(part => `(?:${part.source})`);
  return new RegExp(String.raw(strings, ...groups).replace(/\n */g, ''));
}

/** Like `regex`, for English alternatives that must each be whole words. */
export function words(strings: TemplateStringsArray, ...parts: RegExp[]): RegExp {
  return regex`\b${regex(strings, ...parts)}\b`;
}

/** Matches any of `alternatives`, whose keys only name them for the reader. */
export function anyOf(alternatives: Record<string, RegExp>): RegExp {
  const sources = Object.values(alternatives).map(({ source }) => source);
  return new RegExp(sources.join('|'));
}

const globalPatterns = new WeakMap<RegExp, RegExp>();

/** A cached copy of `pattern` with the `g` flag. */
export function toGlobal(pattern: RegExp): RegExp {
  const globalPattern = globalPatterns.get(pattern) ?? new RegExp(pattern, 'g');
  globalPatterns.set(pattern, globalPattern);
  return globalPattern;
}

export function splitList(commaSeparatedText: string): string[] {
  return commaSeparatedText.split(',').map(element => element.trim());
}

/** Pairs of a value and the wording that means it, highest priority first. */
export type PatternTable<Value> = readonly (readonly [Value, RegExp])[];

export function findTableValue<Value>(table: PatternTable<Value>, text: string): Value | null {
  return table.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

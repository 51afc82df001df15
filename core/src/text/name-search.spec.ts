import { describe, expect, it } from 'vitest';

import { createNameSearch } from './name-search';

const searchNames = createNameSearch(
  [
    ['Paris', '파리'],
    ['Rome', '로마'],
    ['Venice', '베네치아'],
    ['Prague', '프라하'],
    ['Nice', '니스'],
    ['Český Krumlov', '체스키 크룸로프'],
  ],
  names => names,
);

const searchEnglishNames = query => searchNames(query).map(([name]) => name);

describe('createNameSearch', () => {
  it.each([
    ['an English prefix', 'PAR', 'Paris'],
    ['a Korean name', '로마', 'Rome'],
    ['initial consonants', 'ㅍㄹ', 'Paris'],
    ['initial consonants that the keyboard joined', 'ㄻ', 'Rome'],
    ['a syllable that is still being typed', '팔', 'Paris'],
    ['a name without its diacritics', 'cesky', 'Český Krumlov'],
    ['a name without its space', '체스키크룸', 'Český Krumlov'],
    ['a later word', 'krumlov', 'Český Krumlov'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchEnglishNames(query)[0]).toBe(expectedName);
  });

  it('ranks a whole name above a substring', () => {
    expect(searchEnglishNames('nice')).toEqual(['Nice', 'Venice']);
  });

  it('returns every record for a blank query', () => {
    expect(searchNames('  ')).toHaveLength(6);
  });

  it('returns nothing when no name matches', () => {
    expect(searchNames('tokyo')).toEqual([]);
  });
});

// Letters that Unicode decomposition does not reduce to ASCII.
const LATIN_FOLDS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ı: 'i',
};

/** Lower-cases `text`, removes diacritics and composes Hangul, for comparing names. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðþæœßı]/g, letter => LATIN_FOLDS[letter] ?? letter)
    .normalize('NFC');
}

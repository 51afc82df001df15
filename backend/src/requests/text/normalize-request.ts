import { foldText } from '@duru/core/text/normalize';

const FLAG = /\p{Regional_Indicator}{2}/gu;
const FLAG_LETTER_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
/** What is left of ㅋㅋ and ㅠㅠ after normalisation. */
const LONE_JAMO = /[\u1100-\u11ff]/g;
const MEANINGLESS_CHARACTER = /[^a-z0-9가-힣,.:;!?'/()&+~→€$£₩·-]+/g;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

function spellFlag(flag: string): string {
  const letters = [...flag].map(letter => (letter.codePointAt(0) ?? 0) - FLAG_LETTER_OFFSET);
  return ` ${countryNames.of(String.fromCharCode(...letters))} `;
}

/** Reduces `text` to lower-case ASCII, composed Hangul, some punctuation and single spaces. */
export function normalizeRequest(text: string): string {
  return foldText(
    text
      .replace(FLAG, spellFlag)
      .replace(/[ㆍ•・]/g, '·')
      .normalize('NFKC'),
  )
    .replace(LONE_JAMO, ' ')
    .replace(/[\u200b\u00ad]/g, '')
    .replace(/[‘’`]/g, "'")
    .replace(/[‐‑–—−]/g, '-')
    .replace(/[∼〜]/g, '~')
    .replace(/[-=]*[>➡⇒]/g, '→')
    .replace(/\bw\/o\b/g, 'without')
    .replace(/\bw\//g, 'with ')
    .replace(MEANINGLESS_CHARACTER, ' ')
    .replace(/(?<=\d),(?=\d{3}(?!\d))/g, '')
    .replace(/(?<=[a-z])(?=\d)|(?<=\d)(?=[a-z])/g, ' ')
    .trim();
}

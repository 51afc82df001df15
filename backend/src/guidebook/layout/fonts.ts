import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

import { resolveBackendPath } from '../../paths';
import type { FontWeight } from './theme';

/** `createPdfFontsPlugin` writes these files during the build. */
export function getFontPath(weight: FontWeight): string {
  return resolveBackendPath('dist', 'fonts', `${weight}.ttf`);
}

const coverageFont = create(readFileSync(getFontPath('Regular'))) as Font;

const INVISIBLE_CHARACTER = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function replaceCharacter(character: string): string {
  if (INVISIBLE_CHARACTER.test(character)) {
    return '';
  }
  if (coverageFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
    return character;
  }
  return LETTER_OR_DIGIT.test(character) ? '□' : '';
}

/** Drops emoji and other symbols that the font lacks. A missing letter becomes a visible box. */
export function toDrawableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^\S\n]/g, ' ')
    .replace(/[^ -~가-힣\n]/gu, replaceCharacter)
    .trim();
}

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { sumBy } from '@duru/core/collections';
import { create, type Font } from 'fontkit';

import type { FontWeight } from './theme';

function readFont(weight: FontWeight): Buffer {
  const specifier = `pretendard/dist/public/static/alternative/Pretendard-${weight}.ttf`;
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

const FONT_FILES = { Regular: readFont('Regular'), Bold: readFont('Bold') };

/** One glyph for each character, at its own advance width. */
function layOutText(font: Font, text: string) {
  const glyphs = font.glyphsForString(text);
  const positions = glyphs.map(glyph => ({
    xAdvance: glyph.advanceWidth,
    yAdvance: 0,
    xOffset: 0,
    yOffset: 0,
  }));
  return {
    glyphs,
    positions,
    get advanceWidth() {
      return sumBy(positions, position => position.xAdvance);
    },
  };
}

/**
 * Skips OpenType shaping, which precomposed Korean and European text does not need, and which
 * takes longer with Pretendard's tables than all other drawing together. Each document opens its
 * own font, because subsetting leaves cached glyphs without their code points.
 */
export function openFont(weight: FontWeight): Font {
  const font = create(FONT_FILES[weight]) as Font;
  return Object.assign(font, { layout: (text: string) => layOutText(font, text) });
}

const coverageFont = openFont('Regular');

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

import type { CollisionIndex } from './collision-index';
import { createBox, type Point } from './projection';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 16;
export const MAX_LABEL_WIDTH = 140;
const LABEL_GAP = 3;

/** The offsets lead from the symbol's centre to the text's `anchor`, at half its height. */
export interface PlacedLabel {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  offsetX: number;
  offsetY: number;
}

const FIRST_WIDE_CHARACTER = '\u1100';
const NARROW_CHARACTERS = " .,'-ijlftrI";

/** An upper estimate for Pretendard Bold, in ems: `core/` has no font to measure. */
function estimateCharacterWidth(character: string): number {
  if (character >= FIRST_WIDE_CHARACTER || 'mwMW'.includes(character)) {
    return 0.92;
  }
  return NARROW_CHARACTERS.includes(character) ? 0.36 : 0.64;
}

/** Shortens `text` with an ellipsis if it is wider than `MAX_LABEL_WIDTH`. */
export function fitLabelText(text: string): { text: string; width: number } {
  let width = 0;
  let fittedText = '';
  for (const character of text) {
    const characterWidth = estimateCharacterWidth(character) * LABEL_FONT_SIZE;
    if (width + characterWidth > MAX_LABEL_WIDTH - LABEL_FONT_SIZE) {
      return { text: `${fittedText.trimEnd()}…`, width: width + LABEL_FONT_SIZE };
    }
    width += characterWidth;
    fittedText += character;
  }
  return { text, width };
}

const ANCHOR_TO_CENTER = { start: 0.5, middle: 0, end: -0.5 };

/**
 * Reserves the first free side of a symbol for `fullText`, or returns null if none is free.
 * With a `radius` of 0 there is no symbol, and the text is centred on `center` if possible.
 */
export function placeLabel(
  collisions: CollisionIndex,
  center: Point,
  radius: number,
  fullText: string,
): PlacedLabel | null {
  if (fullText === '') {
    return null;
  }
  const { text, width } = fitLabelText(fullText);
  const sideOffset = radius + LABEL_GAP;
  const verticalOffset = radius + 1 + LABEL_HEIGHT / 2;
  const candidates: PlacedLabel[] = [
    { text, anchor: radius > 0 ? 'start' : 'middle', offsetX: sideOffset, offsetY: 0 },
    { text, anchor: 'end', offsetX: -sideOffset, offsetY: 0 },
    { text, anchor: 'middle', offsetX: 0, offsetY: verticalOffset },
    { text, anchor: 'middle', offsetX: 0, offsetY: -verticalOffset },
  ];
  for (const label of candidates) {
    const x = center.x + label.offsetX + width * ANCHOR_TO_CENTER[label.anchor];
    const box = createBox({ x, y: center.y + label.offsetY }, width + LABEL_GAP, LABEL_HEIGHT);
    if ((radius > 0 || label.anchor === 'middle') && collisions.isFree(box)) {
      collisions.addBox(box);
      return label;
    }
  }
  return null;
}

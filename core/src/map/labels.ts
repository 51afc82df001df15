import { createBox, type Box, type Point } from './projection';

export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 16;
export const MAX_LABEL_WIDTH = 140;
const LABEL_GAP = 3;

/** The offsets lead from the symbol's centre to the text's `anchor`, at half its height. */
export interface PlacedLabel {
  text: string;
  width: number;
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
function fitLabelText(text: string): { text: string; width: number } {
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

export function getLabelBox(center: Point, { anchor, offsetX, offsetY, width }: PlacedLabel): Box {
  const x = center.x + offsetX + width * ANCHOR_TO_CENTER[anchor];
  return createBox({ x, y: center.y + offsetY }, width + LABEL_GAP, LABEL_HEIGHT);
}

/**
 * The positions that a symbol's label may take, best first. With a `radius` of 0 there is no
 * symbol, and the text is centred.
 */
export function listLabelCandidates(
  name: string,
  radius: number,
  prefersLeft: boolean,
): PlacedLabel[] {
  if (name === '') {
    return [];
  }
  const { text, width } = fitLabelText(name);
  const createLabel = (anchor: PlacedLabel['anchor'], offsetX: number, offsetY: number) => ({
    text,
    width,
    anchor,
    offsetX,
    offsetY,
  });
  const verticalOffset = radius + 1 + LABEL_HEIGHT / 2;
  const below = createLabel('middle', 0, verticalOffset);
  const above = createLabel('middle', 0, -verticalOffset);
  if (radius === 0) {
    return [createLabel('middle', 0, 0), below, above];
  }
  const right = createLabel('start', radius + LABEL_GAP, 0);
  const left = createLabel('end', -radius - LABEL_GAP, 0);
  return prefersLeft ? [left, below, above, right] : [right, left, below, above];
}

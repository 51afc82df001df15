import type { Point } from './projection';

/** Outlines are quantised to this many steps across the world: about 100 m in Europe. */
const OUTLINE_GRID_SIZE = 2 ** 18;

export type OutlineLayers<Outline> = Record<'land' | 'lakes' | 'borders', Outline[]>;

/** The "encoded polyline" format: zigzag integers in base 32, least significant digit first. */
const RADIX = 32;
const FIRST_CHARACTER_CODE = 63;

function encodeInteger(value: number): string {
  const digits: number[] = [];
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  for (; remainder >= RADIX; remainder = Math.floor(remainder / RADIX)) {
    // Adding RADIX marks a digit that another follows.
    digits.push(RADIX + (remainder % RADIX));
  }
  return String.fromCharCode(...[...digits, remainder].map(digit => FIRST_CHARACTER_CODE + digit));
}

function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let zigzag = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - FIRST_CHARACTER_CODE;
    zigzag += (digit % RADIX) * weight;
    weight *= RADIX;
    if (digit < RADIX) {
      values.push(zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2);
      zigzag = 0;
      weight = 1;
    }
  }
  return values;
}

/** Encodes world points as alternating x and y differences on the grid. */
export function encodeOutline(points: readonly Point[]): string {
  const values = points.flatMap(({ x, y }) => [
    Math.round(x * OUTLINE_GRID_SIZE),
    Math.round(y * OUTLINE_GRID_SIZE),
  ]);
  return values.map((value, index) => encodeInteger(value - (values[index - 2] ?? 0))).join('');
}

export function decodeOutline(text: string): Point[] {
  const deltas = decodeIntegers(text);
  const points: Point[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0;
    y += deltas[index + 1] ?? 0;
    points.push({ x: x / OUTLINE_GRID_SIZE, y: y / OUTLINE_GRID_SIZE });
  }
  return points;
}

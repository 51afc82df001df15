export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

import { sumBy } from '../collections';
import { roundToHundredKrw } from '../money/money';

export interface KrwRange {
  lowKrw: number;
  highKrw: number;
}

export function sumRanges(ranges: readonly KrwRange[]): KrwRange {
  return {
    lowKrw: roundToHundredKrw(sumBy(ranges, range => range.lowKrw)),
    highKrw: roundToHundredKrw(sumBy(ranges, range => range.highKrw)),
  };
}

export function compareWithLimit({ lowKrw, highKrw }: KrwRange, limitKrw: number) {
  if (highKrw <= limitKrw) {
    return 'within';
  }
  return lowKrw <= limitKrw ? 'mayExceed' : 'exceeds';
}

import type { KrwRange } from '@duru/core/budget/krw-range';
import type { Formatter } from '@duru/core/format/formatter';

export function formatRange(
  { lowKrw, highKrw }: KrwRange,
  { formatInteger, formatKrw }: Formatter,
): string {
  return lowKrw === highKrw
    ? formatKrw(highKrw)
    : `${formatInteger(lowKrw)} – ${formatKrw(highKrw)}`;
}

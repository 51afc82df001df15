import type { KrwRange } from '@duru/core/budget/krw-range';

import Column from '../../components/Column';
import ProgressBar from '../../components/ProgressBar';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { formatRange } from './format-range';

interface ChartBar {
  label: string;
  range: KrwRange;
  note?: string;
}

interface RangeChartProps {
  bars: ChartBar[];
}

export default function RangeChart({ bars }: RangeChartProps) {
  const locale = useLocale();
  const maxKrw = Math.max(1, ...bars.map(bar => bar.range.highKrw));
  return (
    <Column gap="lg">
      {bars.map(({ label, range, note }) => (
        <Column key={label} gap="xs" accessible>
          <SplitRow trailing={<Text variant="strong">{formatRange(range, locale)}</Text>}>
            <Text color="heading">{label}</Text>
          </SplitRow>
          <ProgressBar
            color="accent"
            fraction={range.lowKrw / maxKrw}
            upperFraction={range.highKrw / maxKrw}
          />
          {note ? <Text variant="caption">{note}</Text> : null}
        </Column>
      ))}
    </Column>
  );
}

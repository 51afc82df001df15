import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import type { ColorName } from '../../theme/tokens';

interface AmountRowProps {
  label: string;
  amountKrw: number;
  variant?: 'body' | 'heading' | 'subtitle';
  color?: ColorName;
}

export default function AmountRow({ label, amountKrw, ...textProps }: AmountRowProps) {
  const { formatKrw } = useLocale();
  return (
    <Row>
      <Text grows {...textProps}>
        {label}
      </Text>
      <Text {...textProps}>{formatKrw(amountKrw)}</Text>
    </Row>
  );
}

import type { AnonymousEstimate } from '@duru/core/api/browse';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

const PARTS = ['flightsKrw', 'lodgingKrw', 'legsKrw'] as const;

interface EstimateTotalsProps {
  total: AnonymousEstimate['total'];
}

export default function EstimateTotals({ total }: EstimateTotalsProps) {
  const { t } = useTranslation('browse');
  const { formatKrw } = useLocale();
  return (
    <Card>
      <Row wraps>
        <Text variant="title">{formatKrw(total.totalKrw)}</Text>
        <Text>{t('perPerson', { amount: formatKrw(total.perPersonKrw) })}</Text>
      </Row>
      {PARTS.map(part => (
        <Row key={part}>
          <Text grows>{t(`part.${part}`)}</Text>
          <Text variant="strong">{formatKrw(total[part])}</Text>
        </Row>
      ))}
      <Text variant="caption">{t('priceNote')}</Text>
    </Card>
  );
}

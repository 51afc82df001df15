import type { PassPlan } from '@duru/core/api/passes';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import PassNames from './PassNames';

interface PassWayCardProps {
  plan: PassPlan;
  onOpen: () => void;
}

/** The recommended passes, as one of an estimate's cheaper ways. */
export default function PassWayCard({ plan, onOpen }: PassWayCardProps) {
  const { t } = useTranslation(['passes', 'estimate']);
  const { formatKrw } = useLocale();
  return (
    <Card testID="pass-way">
      <SplitRow trailing={<Button isCompact label={t('seeDetails')} onPress={onOpen} />}>
        <PassNames passes={plan.passes} />
        <Text variant="strong" color="success">
          {t('estimate:ways.saves', { amount: formatKrw(plan.netSavingKrw) })}
        </Text>
        <Text variant="caption">{t('sameTime')}</Text>
      </SplitRow>
    </Card>
  );
}

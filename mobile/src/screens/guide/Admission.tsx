import { getRates } from '@duru/core/api/rates';
import { roundToHundredKrw, type Money } from '@duru/core/money/money';
import { findKrwAmount } from '@duru/core/trip/booking-rules';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../api/queries';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface AdmissionProps {
  admission: Money;
  priceYear: number | null;
}

export default function Admission({ admission, priceYear }: AdmissionProps) {
  const { t } = useTranslation('guide');
  const { formatDateWithYear, formatKrw, formatMoney } = useLocale();
  const datedRates = useCachedQuery(getRates, {}).data;
  const amountKrw = findKrwAmount(admission, datedRates?.rates);
  return (
    <Card>
      <Text variant="label" role="heading">
        {priceYear ? t('admissionInYear', { year: priceYear }) : t('admission')}
      </Text>
      <Text variant="subtitle">{admission.amount > 0 ? formatMoney(admission) : t('free')}</Text>
      {datedRates && amountKrw ? (
        <Text>
          {t('admissionInKrw', {
            amount: formatKrw(roundToHundredKrw(amountKrw)),
            date: formatDateWithYear(datedRates.date),
          })}
        </Text>
      ) : null}
    </Card>
  );
}

import { computeTransferOverrunMin } from '@duru/core/estimate/airport-transfers';
import { ARRIVAL_TRANSFER_ID, type FlightOption, type Leg } from '@duru/core/estimate/options';
import { useTranslation } from 'react-i18next';

import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface TransferWarningsProps {
  flight: FlightOption;
  legs: readonly Leg[];
}

/** One line for each airport transfer that does not fit the day of `flight`. */
export default function TransferWarnings({ flight, legs }: TransferWarningsProps) {
  const { t } = useTranslation('estimate');
  const { getCityName } = useLocale();
  return legs
    .filter(leg => computeTransferOverrunMin(flight, leg) > 0)
    .map(leg => (
      <Text key={leg.id} variant="caption" color="warning">
        {leg.id === ARRIVAL_TRANSFER_ID
          ? t('flight.landsLate', { city: getCityName(leg.toCityId) })
          : t('flight.leavesEarly', { city: getCityName(leg.fromCityId) })}
      </Text>
    ));
}

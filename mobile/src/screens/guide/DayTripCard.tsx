import type { DayTrip } from '@duru/core/api/day-trips';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { findCity } from '../../lib/cities';
import { BOOKING_ICONS } from '../bookings/booking-icons';

interface DayTripCardProps {
  dayTrip: DayTrip;
  onPress: () => void;
}

export default function DayTripCard({
  dayTrip: { cityId, mode, durationMin, changes },
  onPress,
}: DayTripCardProps) {
  const { t } = useTranslation(['guide', 'common']);
  const { getCitySummary, getName, formatDuration } = useLocale();
  // A newer server can know towns that this version of the app does not.
  const city = findCity(cityId);
  if (!city) {
    return null;
  }
  const journeyFacts = [
    t(`common:mode.${mode}`),
    t('oneWay', { duration: formatDuration(durationMin) }),
    changes > 0 ? t('changes', { count: changes }) : t('direct'),
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <Text variant="heading" grows>
          {getName(city)}
        </Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
      <Row gap="xs">
        <Icon name={BOOKING_ICONS[mode]} size={14} color="accent" />
        <Text variant="label" color="accent">
          {journeyFacts.join(' · ')}
        </Text>
      </Row>
      <Text>{getCitySummary(city)}</Text>
    </Card>
  );
}

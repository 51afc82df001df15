import { findLodgingForNight } from '@duru/core/trip/day-timeline';
import { getEndDate, type TripDay } from '@duru/core/trip/days';
import { addDays } from '@duru/core/time/dates';
import type { Trip } from '@duru/core/trip/trip';
import { isPreviousNight, type TripClock } from '@duru/core/trip/trip-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import LodgingSheet from './LodgingSheet';

interface TonightCardProps {
  trip: Trip;
  tripDay: TripDay;
  /** Null unless `tripDay` is today. */
  clock: TripClock | null;
}

export default function TonightCard({ trip, tripDay, clock }: TonightCardProps) {
  const { t } = useTranslation(['today', 'bookings']);
  const navigation = useAppNavigation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { date, stop, dayOffset } = tripDay;
  if (!date) {
    return null;
  }

  const previousLodging =
    clock &&
    isPreviousNight(tripDay, clock) &&
    findLodgingForNight(trip.bookings, addDays(date, -1));
  const lodging = previousLodging || findLodgingForNight(trip.bookings, date);
  if (!lodging) {
    const dates = { startDate: date, endDate: addDays(date, stop.nights - dayOffset) };
    return date === getEndDate(trip) ? null : (
      <ActionRow
        icon="bed-outline"
        title={t('addLodging')}
        subtitle={t('addLodgingHint')}
        onPress={() =>
          navigation.navigate('EditBooking', { tripId: trip.id, type: 'lodging', ...dates })
        }
      />
    );
  }

  return (
    <>
      <Card testID="tonight" onPress={() => setIsEnlarged(true)}>
        <Column gap="none">
          <Row gap="xs">
            <Text variant="label" grows>
              {t(clock ? 'tonight' : 'thatNight')}
            </Text>
            <Icon name="expand-outline" size={14} color="accent" />
            <Text variant="label" color="accent">
              {t('showLarge')}
            </Text>
          </Row>
          <Text variant="subtitle">{lodging.title}</Text>
          {lodging.address ? <Text variant="lead">{lodging.address}</Text> : null}
          {lodging.confirmationCode ? (
            <Text variant="heading">{t('bookings:code', { code: lodging.confirmationCode })}</Text>
          ) : null}
        </Column>
      </Card>
      {isEnlarged && <LodgingSheet lodging={lodging} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

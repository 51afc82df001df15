import { getMonth } from '@duru/core/time/dates';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';
import TripCheckRow from '../check/TripCheckRow';
import RouteTimeline from './RouteTimeline';

export default function RoutePanel({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['route', 'common']);
  const { formatDateWithYear } = useLocale();
  const navigation = useAppNavigation();
  const { id: tripId, startDate, stops } = trip;
  const start = startDate
    ? t('startsOn', { date: formatDateWithYear(startDate) })
    : t('setStartDate');
  const party = `${t('common:travellers', { count: trip.travellers })} · ${t(`common:tripType.${trip.tripType}`)}`;

  return (
    <DrawerScrollView>
      <ActionRow
        icon="calendar-outline"
        title={start}
        subtitle={party}
        aria-label={t('editDetails', { summary: `${start}, ${party}` })}
        trailing={<Icon name="create-outline" color="secondary" />}
        onPress={() => navigation.navigate('EditTripDetails', { tripId })}
      />
      <TripCheckRow trip={trip} />
      <Row>
        <Text variant="subtitle" role="heading" grows>
          {t('common:stops', { count: stops.length })}
        </Text>
        <Button
          isCompact
          icon="git-branch-outline"
          label={t('editRoute')}
          onPress={() => navigation.navigate('EditRoute', { tripId })}
        />
      </Row>
      <RouteTimeline
        stops={stops}
        startDate={startDate}
        month={startDate ? getMonth(startDate) : undefined}
        tripId={tripId}
      />
    </DrawerScrollView>
  );
}

import { getLocalDate } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { isOutsideTrip } from '@duru/core/trip/booking-rules';
import type { Trip } from '@duru/core/trip/trip';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Column from '../../components/Column';
import DrawerList from '../../components/drawer/DrawerList';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import BookNext from '../advice/BookNext';
import { TripViewContext } from '../trip/trip-view-state';
import BookingRow from './BookingRow';
import BookingTotals from './BookingTotals';

export default function BookingsPanel({ trip }: { trip: Trip }) {
  const { t } = useTranslation('bookings');
  const { formatDateWithWeekday } = useLocale();
  const navigation = useAppNavigation();
  const viewState = use(TripViewContext);
  const { bookings } = trip;
  const openNewBooking = () => navigation.navigate('EditBooking', { tripId: trip.id });

  if (bookings.length === 0) {
    return (
      <DrawerScrollView>
        <EmptyState
          icon="ticket-outline"
          title={t('empty')}
          message={t('emptyHint')}
          action={{ label: t('add'), onPress: openNewBooking }}
        />
        <Button
          variant="plain"
          isCompact
          label={t('openEstimate')}
          onPress={() => viewState.setState({ panel: 'estimate' })}
        />
      </DrawerScrollView>
    );
  }

  // The trip keeps its bookings in departure order, so a heading goes wherever the date changes.
  const renderBooking = ({ item: booking, index }: { item: Booking; index: number }) => {
    const date = getLocalDate(booking.startAt);
    const isFirstOfDate = date !== getLocalDate(bookings[index - 1]?.startAt ?? '');
    return (
      <>
        {isFirstOfDate && (
          <Text variant="strong" role="heading" style={styles.date}>
            {formatDateWithWeekday(date)}
          </Text>
        )}
        <BookingRow booking={booking} isOutsideTrip={isOutsideTrip(booking, trip)} />
      </>
    );
  };

  return (
    <DrawerList
      data={bookings}
      keyExtractor={booking => booking.id}
      renderItem={renderBooking}
      ListHeaderComponent={
        <Column>
          <Row>
            <BookingTotals bookings={bookings} />
            <IconButton variant="filled" icon="add" label={t('add')} onPress={openNewBooking} />
          </Row>
          <BookNext bookings={bookings} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

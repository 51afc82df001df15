import type { BookingContext, OptionBooking } from '@duru/core/estimate/option-bookings';
import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { createId } from '@duru/core/ids';
import { hasBookingFromSource } from '@duru/core/trip/booking';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { useEditTrip } from '../../store/trip-hooks';
import { TripViewContext } from '../trip/trip-view-state';
import CardAction from './CardAction';
import type { EstimateSectionProps } from './section-props';

interface AddToBookingsProps extends EstimateSectionProps {
  createBookings: (context: BookingContext) => OptionBooking[];
}

export default function AddToBookings({ trip, estimate, createBookings }: AddToBookingsProps) {
  const { t } = useTranslation('estimate');
  const { language } = useLocale();
  const viewState = use(TripViewContext);
  const editTrip = useEditTrip(trip.id);
  const missingBookings = createBookings({ estimate, language, getCity }).filter(
    booking => !hasBookingFromSource(trip.bookings, booking.sourceKey),
  );

  function addBookings() {
    editTrip(
      missingBookings.map(booking => ({
        type: 'addBooking',
        booking: { ...booking, id: createId() },
      })),
      t('bookings.added'),
    );
  }

  if (missingBookings.length === 0) {
    return (
      <CardAction
        icon="checkmark"
        color="success"
        label={t('bookings.open')}
        onPress={() => viewState.setState({ panel: 'bookings' })}
      />
    );
  }
  return (
    <CardAction
      icon="add"
      color="accent"
      label={t('bookings.add')}
      disabled={isEstimateOutOfDate(estimate, trip)}
      onPress={addBookings}
    />
  );
}

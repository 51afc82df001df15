import { LIMITS } from '@duru/core/limits';
import { bookingStatusSchema, bookingTypeSchema } from '@duru/core/trip/booking';
import { getBookingGroup } from '@duru/core/trip/booking-rules';
import type { Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRates } from '../../api/use-rates';
import ChoiceChips from '../../components/ChoiceChips';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import MoneyField from '../../components/MoneyField';
import SegmentedControl from '../../components/SegmentedControl';
import TripGate from '../../components/TripGate';
import type { RootParams, ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast-store';
import { useEditTrip } from '../../store/trip-hooks';
import { createBookingFormSchema, createNewBookingValues, toBookingValues } from './booking-form';
import { createAddBookingEdit, createUpdateBookingEdit, isSamePrice } from './booking-form-edits';
import { changeType } from './booking-timing';
import DetailFields from './DetailFields';
import TimingFields from './TimingFields';

function BookingForm({ trip, bookingId, ...defaults }: RootParams['EditBooking'] & { trip: Trip }) {
  const { t } = useTranslation(['bookings', 'common']);
  const editTrip = useEditTrip(trip.id);
  const { rates } = useRates();
  const [isSaved, setIsSaved] = useState(false);
  const booking = trip.bookings.find(({ id }) => id === bookingId);
  const [initialValues] = useState(() =>
    booking ? toBookingValues(trip, booking) : createNewBookingValues(trip, defaults),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createBookingFormSchema(trip, rates)),
    defaultValues: initialValues,
  });
  const { value: timing, onChange: setTiming } = useController({ control, name: 'timing' }).field;

  const saveBooking = handleSubmit(
    values => {
      // If a companion removed the booking meanwhile, saving adds it again.
      const edit = booking
        ? createUpdateBookingEdit(trip, booking.id, initialValues, values, rates)
        : createAddBookingEdit(trip, values, rates);
      setIsSaved(editTrip([edit]));
    },
    // A text field scrolls into view by taking focus, but the date and time fields cannot.
    errors => errors.timing && showToast({ message: t('form.checkTimes'), isError: true }),
  );

  const removal = booking && {
    label: t('form.remove'),
    onPress: () =>
      setIsSaved(
        editTrip(
          [{ type: 'removeBooking', bookingId: booking.id }],
          t('removed', { title: booking.title }),
        ),
      ),
  };

  return (
    <FormScreen
      title={t(bookingId ? 'form.editTitle' : 'add')}
      removal={removal}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      onSave={saveBooking}>
      <ChoiceChips
        label={t('form.type')}
        values={bookingTypeSchema.options}
        selectedValue={timing.type}
        getLabel={type => t(`type.${type}`)}
        onSelect={type => setTiming(changeType(trip, timing, type))}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titlePlaceholder.${getBookingGroup(timing.type)}`)}
        maxLength={LIMITS.titleLength}
        invalidMessage={t('form.titleInvalid')}
      />
      <TimingFields trip={trip} control={control} />
      <Controller
        control={control}
        name="price"
        render={({ field, fieldState }) => (
          <MoneyField
            ref={field.ref}
            label={t('form.price')}
            value={field.value}
            isInvalid={fieldState.invalid}
            savedKrw={isSamePrice(field.value, initialValues.price) ? booking?.priceKrw : null}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <SegmentedControl
            values={bookingStatusSchema.options}
            selectedValue={field.value}
            getLabel={status => t(`status.${status}`)}
            onChange={field.onChange}
          />
        )}
      />
      <DetailFields trip={trip} control={control} />
    </FormScreen>
  );
}

export default function EditBookingScreen({ route: { params } }: ScreenProps<'EditBooking'>) {
  return (
    <TripGate tripId={params.tripId}>{trip => <BookingForm trip={trip} {...params} />}</TripGate>
  );
}

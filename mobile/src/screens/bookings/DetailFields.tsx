import { LIMITS } from '@duru/core/limits';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DateTimeField from '../../components/DateTimeField';
import FormTextField from '../../components/FormTextField';
import PinField from '../../components/PinField';
import { findCity } from '../../lib/cities';
import type { BookingFormValues } from './booking-form';
import { resolveZoneCities } from './booking-timing';
import { findNearestTripDay, type TripRoute } from './zone-cities';

interface DetailFieldsProps {
  trip: TripRoute;
  control: Control<BookingFormValues>;
}

/** The optional fields that every type of booking has. */
export default function DetailFields({ trip, control }: DetailFieldsProps) {
  const { t } = useTranslation(['bookings', 'fields']);
  const timing = useWatch({ control, name: 'timing' });
  const mapCityId =
    findCity(resolveZoneCities(trip, timing).startCity.id)?.id ??
    findNearestTripDay(trip, timing.startDate).stop.cityId;
  const textProps = {
    control,
    maxLength: LIMITS.titleLength,
    invalidMessage: t('fields:invalidText'),
  };

  return (
    <>
      <FormTextField
        {...textProps}
        name="confirmationCode"
        label={t('form.confirmationCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="freeCancellationDate"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t('form.freeCancellationDate')}
            value={field.value}
            initialValue={timing.startDate}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField {...textProps} name="address" label={t('form.address')} autoCorrect={false} />
      <Controller
        control={control}
        name="pin"
        render={({ field }) => (
          <PinField value={field.value} cityId={mapCityId} onChange={field.onChange} />
        )}
      />
      <FormTextField
        {...textProps}
        name="note"
        label={t('form.note')}
        multiline
        maxLength={LIMITS.noteLength}
      />
    </>
  );
}

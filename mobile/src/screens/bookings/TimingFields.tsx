import { isTransportBooking } from '@duru/core/trip/booking';
import { getBookingGroup, isOutsideTrip } from '@duru/core/trip/booking-rules';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import type { BookingFormValues } from './booking-form';
import {
  changeStartDate,
  findEndProblem,
  resolveZoneCities,
  toTimingFields,
} from './booking-timing';
import BookingTimes from './BookingTimes';
import DateTimeRow from './DateTimeRow';
import type { TripRoute } from './zone-cities';
import ZoneCityField from './ZoneCityField';

interface TimingFieldsProps {
  trip: TripRoute;
  control: Control<BookingFormValues>;
}

/** The local date, time and zone of both ends, named as the booking's type names them. */
export default function TimingFields({ trip, control }: TimingFieldsProps) {
  const { t } = useTranslation('bookings');
  const { field, fieldState } = useController({ control, name: 'timing' });
  const timing = field.value;
  const updateTiming = (changes: Partial<typeof timing>) =>
    field.onChange({ ...timing, ...changes });

  const group = getBookingGroup(timing.type);
  const start = { edge: t(`edge.${group}.start`) };
  const end = { edge: t(`edge.${group}.end`) };
  const { startCity, endCity } = resolveZoneCities(trip, timing);
  const timingFields = toTimingFields(trip, timing);
  const endProblem = findEndProblem(trip, timing);
  const isTransport = isTransportBooking(timing);
  const clearEnd =
    group === 'lodging' ? undefined : () => updateTiming({ endDate: null, endTime: null });

  return (
    <>
      <ZoneCityField
        trip={trip}
        label={isTransport ? t('form.city', start) : t('form.onlyCity')}
        value={startCity}
        onChange={city => updateTiming({ startCity: city })}
      />
      <DateTimeRow
        {...start}
        date={timing.startDate}
        time={timing.startTime}
        initialValues={timing}
        onDateChange={date => field.onChange(changeStartDate(timing, date))}
        onTimeChange={startTime => updateTiming({ startTime })}
      />
      {isTransport && (
        <ZoneCityField
          trip={trip}
          label={t('form.city', end)}
          value={endCity}
          onChange={city => updateTiming({ endCity: city })}
        />
      )}
      <DateTimeRow
        {...end}
        date={timing.endDate}
        time={timing.endTime}
        initialValues={timing}
        error={fieldState.invalid && endProblem ? t(`form.${endProblem}`) : undefined}
        onDateChange={endDate => updateTiming({ endDate })}
        onTimeChange={endTime =>
          updateTiming({ endTime, endDate: timing.endDate ?? timing.startDate })
        }
        onClear={clearEnd}
      />
      {timingFields.endAt && !endProblem && <BookingTimes booking={timingFields} />}
      {isOutsideTrip(timingFields, trip) && (
        <Notice tone="warning" icon="warning-outline" message={t('outsideTrip')} />
      )}
    </>
  );
}

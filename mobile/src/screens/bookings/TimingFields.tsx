import { isTransportBooking } from '@duru/core/trip/booking';
import { getBookingGroup, isOutsideTrip } from '@duru/core/trip/booking-rules';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DateTimeField from '../../components/DateTimeField';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import type { BookingFormValues } from './booking-form';
import {
  changeStartDate,
  findEndProblem,
  resolveZoneCities,
  toTimingFields,
} from './booking-timing';
import BookingTimes from './BookingTimes';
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
      <Row wraps style={styles.row}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label={t('form.date', start)}
            value={timing.startDate}
            initialValue={timing.startDate}
            onChange={date => field.onChange(changeStartDate(timing, date))}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={t('form.time', start)}
            value={timing.startTime}
            initialValue={timing.startTime}
            onChange={startTime => updateTiming({ startTime })}
          />
        </View>
      </Row>
      {isTransport && (
        <ZoneCityField
          trip={trip}
          label={t('form.city', end)}
          value={endCity}
          onChange={city => updateTiming({ endCity: city })}
        />
      )}
      <Row wraps style={styles.row}>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label={t('form.date', end)}
            value={timing.endDate}
            initialValue={timing.startDate}
            onChange={endDate => updateTiming({ endDate })}
            onClear={clearEnd}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={t('form.time', end)}
            value={timing.endTime}
            initialValue={timing.startTime}
            error={fieldState.invalid && endProblem ? t(`form.${endProblem}`) : undefined}
            onChange={endTime =>
              updateTiming({ endTime, endDate: timing.endDate ?? timing.startDate })
            }
          />
        </View>
      </Row>
      {timingFields.endAt && !endProblem && <BookingTimes booking={timingFields} />}
      {isOutsideTrip(timingFields, trip) && (
        <Notice tone="warning" icon="warning-outline" message={t('outsideTrip')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 210 },
  time: { flexGrow: 1, flexBasis: 110 },
});

import { getElement } from '@duru/core/collections';
import { LIMITS } from '@duru/core/limits';
import { listTripDays } from '@duru/core/trip/days';
import { getItemTitle, SCHEDULE_ITEM_DEFAULTS } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DateTimeField from '../../components/DateTimeField';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import PinField from '../../components/PinField';
import Text from '../../components/Text';
import TripGate from '../../components/TripGate';
import { useLocale } from '../../i18n/use-locale';
import { toPin } from '../../lib/pin';
import type { RootParams, ScreenProps } from '../../navigation/routes';
import { useEditTrip } from '../../store/trip-hooks';
import { describeDay } from './describe-day';
import DurationField from './DurationField';
import {
  createAddItemEdit,
  createUpdateItemEdit,
  itemFormSchema,
  type ItemFormValues,
} from './item-form';
import { findItemStop } from './nearest-stop';

const INITIAL_PICKER_TIME = '10:00';

function ItemForm({ trip, itemId, day }: RootParams['EditItem'] & { trip: Trip }) {
  const { t } = useTranslation(['days', 'fields', 'common']);
  const locale = useLocale();
  const editTrip = useEditTrip(trip.id);
  const [isSaved, setIsSaved] = useState(false);
  const item = trip.schedule.find(({ id }) => id === itemId);
  const tripDay = listTripDays(trip).find(candidate => candidate.day === (item?.day ?? day));
  const stop =
    (item && findItemStop(trip.stops, item)) ?? tripDay?.stop ?? getElement(trip.stops, 0);

  const [initialValues] = useState((): ItemFormValues => {
    const fields = item ?? { ...SCHEDULE_ITEM_DEFAULTS, title: '' };
    const { startTime, durationMin, note } = fields;
    return {
      title: getItemTitle(fields, locale.language),
      pin: toPin(fields),
      startTime,
      durationMin,
      note,
    };
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: initialValues,
  });
  const saveItem = handleSubmit(values => {
    const edit = itemId
      ? createUpdateItemEdit(itemId, initialValues, values)
      : createAddItemEdit(values, tripDay);
    setIsSaved(editTrip([edit]));
  });

  return (
    <FormScreen
      title={t(itemId ? 'form.editTitle' : 'addOwnPlace')}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      onSave={saveItem}>
      <Text>
        {tripDay
          ? `${t('common:dayNumber', { day: tripDay.day })} · ${describeDay(tripDay, locale)}`
          : t('unscheduled')}
      </Text>
      <FormTextField
        control={control}
        name="title"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={LIMITS.titleLength}
        invalidMessage={t('form.nameInvalid')}
      />
      <Controller
        control={control}
        name="pin"
        render={({ field }) => (
          <PinField value={field.value} cityId={stop.cityId} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="startTime"
        render={({ field }) => (
          <DateTimeField
            mode="time"
            label={t('form.time')}
            value={field.value}
            initialValue={INITIAL_PICKER_TIME}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({ field }) => (
          <DurationField durationMin={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        multiline
        maxLength={LIMITS.noteLength}
        invalidMessage={t('fields:invalidText')}
      />
    </FormScreen>
  );
}

export default function EditItemScreen({ route: { params } }: ScreenProps<'EditItem'>) {
  return <TripGate tripId={params.tripId}>{trip => <ItemForm trip={trip} {...params} />}</TripGate>;
}

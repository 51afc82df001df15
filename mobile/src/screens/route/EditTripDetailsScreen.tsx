import { getElement } from '@duru/core/collections';
import { diffTrip } from '@duru/core/edits/diff';
import { LIMITS } from '@duru/core/limits';
import { getDateInZone } from '@duru/core/time/zoned-time';
import { tripContentSchema, tripTypeSchema, type Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ChoiceChips from '../../components/ChoiceChips';
import DateTimeField from '../../components/DateTimeField';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import TripGate from '../../components/TripGate';
import { createEditContext, getCity } from '../../lib/cities';
import type { ScreenProps } from '../../navigation/routes';
import { useConfirmedEdits } from './use-confirmed-edits';

const detailsSchema = tripContentSchema.pick({
  title: true,
  startDate: true,
  travellers: true,
  tripType: true,
});

function TripDetailsForm({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['route', 'common']);
  // Edits are taken against this copy, so that they name only what this user changed.
  const [openedTrip] = useState(trip);
  const [isSaved, setIsSaved] = useState(false);
  const { requestEdits, confirmationSheet } = useConfirmedEdits(trip);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: detailsSchema.parse(openedTrip),
  });
  const today = getDateInZone(new Date(), getCity(getElement(trip.stops, 0).cityId).timeZone);

  const saveDetails = handleSubmit(({ startDate, ...settings }) => {
    const drafts = diffTrip(openedTrip, { ...openedTrip, ...settings }, createEditContext());
    // The date is left out of the diff, which would hold planned bookings on their old dates.
    if (startDate && startDate !== openedTrip.startDate) {
      drafts.push({ type: 'setStartDate', startDate });
    }
    requestEdits(drafts, () => setIsSaved(true));
  });

  return (
    <FormScreen
      title={t('details')}
      isDirty={formState.isDirty}
      isSaved={isSaved}
      onSave={saveDetails}>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        maxLength={LIMITS.titleLength}
        invalidMessage={t('titleInvalid')}
      />
      <Controller
        control={control}
        name="startDate"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t('startDate')}
            hint={t('startDateHint')}
            value={field.value}
            initialValue={today}
            minimumDate={today}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="travellers"
        render={({ field }) => (
          <Row>
            <Text variant="strong" grows>
              {t('travellers')}
            </Text>
            <Stepper
              label={t('travellers')}
              value={field.value}
              min={1}
              max={LIMITS.travellers}
              onChange={field.onChange}
            />
          </Row>
        )}
      />
      <Text variant="strong">{t('tripType')}</Text>
      <Controller
        control={control}
        name="tripType"
        render={({ field }) => (
          <ChoiceChips
            label={t('tripType')}
            values={tripTypeSchema.options}
            selectedValue={field.value}
            getLabel={tripType => t(`common:tripType.${tripType}`)}
            onSelect={field.onChange}
          />
        )}
      />
      {confirmationSheet}
    </FormScreen>
  );
}

export default function EditTripDetailsScreen({ route }: ScreenProps<'EditTripDetails'>) {
  return (
    <TripGate tripId={route.params.tripId}>{trip => <TripDetailsForm trip={trip} />}</TripGate>
  );
}

import { LIMITS } from '@duru/core/limits';
import { tripSettingsSchema, type Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import { useEditTrip } from '../../store/trip-hooks';

const resolver = zodResolver(tripSettingsSchema.pick({ title: true }));

interface RenameTripFormProps {
  trip: Trip;
  onSaved: () => void;
}

export default function RenameTripForm({ trip, onSaved }: RenameTripFormProps) {
  const { t } = useTranslation(['home', 'common']);
  const editTrip = useEditTrip(trip.id);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { title: trip.title } });
  const saveTitle = handleSubmit(changes => {
    if (editTrip([{ type: 'updateTrip', changes }])) {
      onSaved();
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('tripName')}
        invalidMessage={t('invalidName')}
        maxLength={LIMITS.titleLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveTitle()}
      />
      <Button label={t('common:save')} onPress={() => void saveTitle()} />
    </>
  );
}

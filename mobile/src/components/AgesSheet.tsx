import { tripSettingsSchema, type Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useEditTrip } from '../store/trip-hooks';
import Button from './Button';
import FormTextField from './FormTextField';
import Sheet from './Sheet';
import Text from './Text';

interface AgesSheetProps {
  trip: Trip;
  onClose: () => void;
}

const ageSchema = tripSettingsSchema.shape.ages.element;
const agesFormSchema = z.object({
  ages: z.array(
    z
      .string()
      .trim()
      .refine(text => text === '' || ageSchema.safeParse(Number(text)).success),
  ),
});

/** Closing the sheet saves too, so typed ages are never lost. */
export default function AgesSheet({ trip, onClose }: AgesSheetProps) {
  const { t } = useTranslation(['ages', 'common']);
  const editTrip = useEditTrip(trip.id);
  const indexes = Array.from({ length: trip.travellers }, (_, index) => index);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(agesFormSchema),
    defaultValues: { ages: indexes.map(index => String(trip.ages[index] ?? '')) },
  });
  const saveAges = handleSubmit(values => {
    const ages = values.ages.filter(text => text !== '').map(Number);
    if (ages.join() === trip.ages.join() || editTrip([{ type: 'updateTrip', changes: { ages } }])) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('title')}
      onClose={() => void saveAges()}
      footer={<Button label={t('common:done')} onPress={() => void saveAges()} />}>
      <Text>{t('hint')}</Text>
      {indexes.map(index => (
        <FormTextField
          key={index}
          control={control}
          name={`ages.${index}`}
          label={t('traveller', { number: index + 1 })}
          placeholder={t('adult')}
          invalidMessage={t('invalid')}
          keyboardType="number-pad"
          maxLength={3}
        />
      ))}
    </Sheet>
  );
}

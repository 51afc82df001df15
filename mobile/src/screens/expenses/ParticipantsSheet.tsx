import { diffParticipants } from '@duru/core/edits/diff';
import { createDefaultParticipantEdits, listParticipants } from '@duru/core/expenses/participants';
import { createId } from '@duru/core/ids';
import { LIMITS } from '@duru/core/limits';
import { tripContentSchema, type Trip } from '@duru/core/trip/trip';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useEditTrip } from '../../store/trip-hooks';

const formSchema = tripContentSchema.pick({ participants: true });

interface ParticipantsSheetProps {
  trip: Trip;
  onClose: () => void;
}

/** Closing the sheet saves too, so typed names are never lost. */
export default function ParticipantsSheet({ trip, onClose }: ParticipantsSheetProps) {
  const { t } = useTranslation(['expenses', 'ages', 'common']);
  const editTrip = useEditTrip(trip.id);
  const [initialParticipants] = useState(() => listParticipants(trip));
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { participants: initialParticipants },
  });
  const { fields, append, update } = useFieldArray({
    control,
    name: 'participants',
    keyName: 'key',
  });
  const activeCount = fields.filter(field => !field.isRemoved).length;

  const saveParticipants = handleSubmit(({ participants }) => {
    const edits = diffParticipants(initialParticipants, participants);
    if (edits.length === 0 || editTrip([...createDefaultParticipantEdits(trip), ...edits])) {
      onClose();
    }
  });

  return (
    <Sheet
      title={t('people.title')}
      onClose={() => void saveParticipants()}
      footer={<Button label={t('common:done')} onPress={() => void saveParticipants()} />}>
      <Text>{t('people.hint')}</Text>
      {fields.map(({ key, isRemoved }, index) => {
        const label = t('ages:traveller', { number: index + 1 });
        const action = t(isRemoved ? 'people.restore' : 'people.remove');
        return (
          <FormTextField
            key={key}
            control={control}
            name={`participants.${index}.name`}
            label={label}
            hint={isRemoved ? t('people.removed') : undefined}
            placeholder={t('people.name')}
            maxLength={LIMITS.nicknameLength}
            invalidMessage={t('textInvalid')}
            trailing={
              <Button
                variant="plain"
                isCompact
                label={action}
                aria-label={`${action}: ${label}`}
                disabled={!isRemoved && activeCount === 1}
                onPress={() =>
                  update(index, { ...getValues(`participants.${index}`), isRemoved: !isRemoved })
                }
              />
            }
          />
        );
      })}
      <Button
        variant="secondary"
        icon="add"
        label={t('people.add')}
        disabled={fields.length >= LIMITS.participantsPerTrip}
        onPress={() => append({ id: createId(), name: '', isRemoved: false })}
      />
    </Sheet>
  );
}

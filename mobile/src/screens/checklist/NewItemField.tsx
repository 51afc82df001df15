import { createOwnItemEdit } from '@duru/core/checklist/checklist';
import { LIMITS } from '@duru/core/limits';
import { titleSchema } from '@duru/core/schemas';
import type { ChecklistKind } from '@duru/core/trip/checklist-item';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import TextField from '../../components/TextField';
import { useEditTrip } from '../../store/trip-hooks';

interface NewItemFieldProps {
  tripId: string;
  kind: ChecklistKind;
}

export default function NewItemField({ tripId, kind }: NewItemFieldProps) {
  const { t } = useTranslation(['checklist', 'common']);
  const editTrip = useEditTrip(tripId);
  const [text, setText] = useState('');
  const title = titleSchema.safeParse(text).data;

  function addItem() {
    if (title && editTrip([createOwnItemEdit(kind, title)])) {
      setText('');
    }
  }

  return (
    <>
      <TextField
        label={t(`newItem.${kind}`)}
        value={text}
        maxLength={LIMITS.titleLength}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addItem}
        trailing={
          <Button
            variant="plain"
            isCompact
            label={t('common:add')}
            disabled={!title}
            onPress={addItem}
          />
        }
      />
      <DiscardGuard isDirty={title !== undefined} isSaved={false} />
    </>
  );
}

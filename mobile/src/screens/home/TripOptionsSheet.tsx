import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Sheet from '../../components/Sheet';
import { useAccountId } from '../../store/session-hooks';
import RenameTripForm from './RenameTripForm';
import { useTripActions } from './use-trip-actions';

interface TripOptionsSheetProps {
  trip: Trip;
  onClose: () => void;
}

export default function TripOptionsSheet({ trip, onClose }: TripOptionsSheetProps) {
  const { t } = useTranslation(['home', 'common']);
  const isOwner = useAccountId() === trip.ownerId;
  const { duplicateTrip, deleteTrip } = useTripActions(trip);
  const [isRenaming, setIsRenaming] = useState(false);
  const closeAfter = (runAction: () => void) => () => {
    runAction();
    onClose();
  };

  if (isRenaming) {
    return (
      <Sheet title={t('rename')} onClose={onClose}>
        <RenameTripForm trip={trip} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={trip.title} onClose={onClose}>
      <ActionRow icon="pencil-outline" title={t('rename')} onPress={() => setIsRenaming(true)} />
      <ActionRow
        icon="copy-outline"
        title={t('duplicate')}
        subtitle={t('duplicateHint')}
        onPress={closeAfter(duplicateTrip)}
      />
      {isOwner && (
        <ActionRow
          isDestructive
          icon="trash-outline"
          title={t('common:delete')}
          subtitle={trip.members.length > 1 ? t('deleteHint') : undefined}
          onPress={closeAfter(deleteTrip)}
        />
      )}
    </Sheet>
  );
}

import { setNickname } from '@duru/core/api/sharing';
import type { Member } from '@duru/core/trip/trip';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import Sheet from '../../components/Sheet';
import { useServices } from '../../lib/services';
import NicknameForm from './NicknameForm';

interface NicknameSheetProps {
  member: Member;
  onClose: () => void;
}

export default function NicknameSheet({
  member: { tripId, nickname },
  onClose,
}: NicknameSheetProps) {
  const { t } = useTranslation(['share', 'common']);
  const { api, tripSync } = useServices();
  const mutation = useMutation({
    mutationFn: async (body: { nickname: string }) => {
      await tripSync.pushTrip(tripId);
      await api.call(setNickname, { params: { id: tripId }, body });
      await tripSync.syncTrip(tripId);
    },
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('nickname.edit')} onClose={onClose}>
      <NicknameForm
        initialNickname={nickname}
        submitLabel={t('common:save')}
        mutation={mutation}
        onSubmit={mutation.mutate}
      />
    </Sheet>
  );
}

import { deleteAccount } from '@duru/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { showToast } from '../../store/toast-store';

export default function DeleteAccountRow() {
  const { t } = useTranslation('me');
  const { api, session, tripSync } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => {
      // Companions keep this phone's last edits, but a trip that cannot sync blocks nothing.
      await tripSync.syncAllTrips().catch(console.warn);
      await api.call(deleteAccount, {});
      await session.signOut();
    },
    onSuccess: () => showToast({ message: t('deletion.done') }),
    onError: error => {
      setIsConfirming(false);
      showErrorToast(error);
    },
  });

  return (
    <>
      <ActionRow
        isDestructive
        icon="trash-outline"
        title={t('deletion.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.question')}
          message={t('deletion.consequences')}
          confirmLabel={t('deletion.confirm')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { hasActivePack, type PackKind } from '@duru/core/api/packs';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useIsOnline } from '../../lib/connectivity';
import { showErrorToast } from '../../lib/error-message';
import { restorePacks } from '../../lib/purchases';
import { useServices } from '../../lib/services';
import type { Billing } from '../../platform/platform';
import { showToast } from '../../store/toast-store';

const KINDS_BY_RANK = ['ai', 'self'] as const;

interface RestoreButtonProps {
  billing: Billing;
  onGranted: (kind: PackKind) => void;
}

export default function RestoreButton({ billing, onGranted }: RestoreButtonProps) {
  const { t } = useTranslation('packs');
  const { api, queryClient } = useServices();
  const isOnline = useIsOnline();
  const restoration = useMutation({
    mutationFn: () => restorePacks({ api, billing, queryClient }),
    onSuccess: packs => {
      const grantedKind = KINDS_BY_RANK.find(kind => hasActivePack(packs, kind, new Date()));
      showToast({ message: t(grantedKind ? 'restored' : 'nothingToRestore') });
      if (grantedKind) {
        onGranted(grantedKind);
      }
    },
    onError: showErrorToast,
  });
  return (
    <Button
      variant="plain"
      isCompact
      label={t('restore')}
      isLoading={restoration.isPending}
      disabled={!isOnline}
      onPress={() => restoration.mutate()}
    />
  );
}

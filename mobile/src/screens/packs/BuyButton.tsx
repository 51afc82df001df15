import type { PackKind } from '@duru/core/api/packs';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/api-error';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useIsOnline } from '../../lib/connectivity';
import { getErrorMessage } from '../../lib/error-message';
import { buyPack } from '../../lib/purchases';
import { useServices } from '../../lib/services';
import type { Billing } from '../../platform/platform';
import { showToast } from '../../store/toast-store';

interface BuyButtonProps {
  billing: Billing;
  kind: PackKind;
  onGranted: (kind: PackKind) => void;
}

export default function BuyButton({ billing, kind, onGranted }: BuyButtonProps) {
  const { t } = useTranslation(['packs', 'common']);
  const { api, queryClient } = useServices();
  const isOnline = useIsOnline();
  const name = t(`common:packName.${kind}`);
  const purchase = useMutation({
    mutationFn: () => buyPack({ api, billing, queryClient }, kind),
    onSuccess: pack => {
      if (pack) {
        showToast({ message: t('bought', { name }) });
        onGranted(kind);
      }
    },
  });
  const describeError = (error: unknown) => {
    if (hasErrorCode(error, 'invalid_receipt')) {
      return t('refused');
    }
    return hasErrorCode(error, 'offline') ? t('interrupted') : getErrorMessage(error);
  };

  return (
    <Column gap="sm">
      {purchase.error && <Notice tone="warning" message={describeError(purchase.error)} />}
      <Button
        label={t('buy', { name })}
        isLoading={purchase.isPending}
        disabled={!isOnline}
        onPress={() => purchase.mutate()}
      />
      <Text variant="caption" isCentered>
        {t('priceHint')}
      </Text>
    </Column>
  );
}

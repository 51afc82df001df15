import type { Trip } from '@duru/core/trip/trip';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { useAppNavigation } from '../../navigation/routes';
import { useAccountId } from '../../store/session-hooks';

interface LeaveTripProps {
  trip: Trip;
}

export default function LeaveTrip({ trip }: LeaveTripProps) {
  const { t } = useTranslation('share');
  const { tripSync } = useServices();
  const accountId = useAccountId();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: leaveTrip, isPending } = useMutation({
    mutationFn: () => tripSync.leaveTrip(trip.id, accountId),
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Home' }),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });
  return (
    <>
      <Notice message={t('ownerOnly')} />
      <ActionRow
        isDestructive
        icon="exit-outline"
        title={t('leave.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('leave.title')}
          message={t('leave.message')}
          confirmLabel={t('leave.confirm')}
          isLoading={isPending}
          onConfirm={() => leaveTrip()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

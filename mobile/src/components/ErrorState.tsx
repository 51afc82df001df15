import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/api-error';
import { getErrorMessage } from '../lib/error-message';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={getErrorMessage(error)}
      message={isOffline ? t('offlineHint') : undefined}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

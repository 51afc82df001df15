import { useTranslation } from 'react-i18next';

import { useHasPack } from '../../api/account-queries';
import { hasErrorCode } from '../../api/api-error';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import { getErrorMessage } from '../../lib/error-message';
import { useAppNavigation } from '../../navigation/routes';

interface MatchErrorProps {
  error: Error;
  onRetry: () => void;
}

export default function MatchError({ error, onRetry }: MatchErrorProps) {
  const { t } = useTranslation('results');
  const navigation = useAppNavigation();
  const hasPack = useHasPack('self');
  if (!hasErrorCode(error, 'daily_cap', 'pack_required')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  if (hasPack) {
    return <Button label={t('apply')} onPress={onRetry} />;
  }
  const action = {
    label: t('seePacks'),
    onPress: () => navigation.navigate('Packs', { requiredKind: 'self' }),
  };
  return error.code === 'daily_cap' ? (
    <EmptyState icon="hourglass-outline" title={getErrorMessage(error)} action={action} />
  ) : (
    <EmptyState
      icon="lock-closed-outline"
      title={t('freeRequestUsed')}
      message={t('freeRequestUsedHint')}
      action={action}
    />
  );
}

import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useReminderPermission } from './use-reminder-permission';

export default function ReminderStatus() {
  const { t } = useTranslation('advice', { keyPrefix: 'reminder' });
  const { isGranted, wasRefused, requestPermission } = useReminderPermission();
  if (isGranted) {
    return <Notice tone="success" icon="notifications-outline" message={t('enabled')} />;
  }
  if (wasRefused) {
    return <Notice icon="notifications-off-outline" message={t('refused')} />;
  }
  return (
    <Button
      isCompact
      icon="notifications-outline"
      label={t('enable')}
      onPress={requestPermission}
    />
  );
}

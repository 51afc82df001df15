import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';

export default function NoTrip() {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen title={t('common:tab.Today')} hasBackButton={false}>
      <EmptyState
        icon="sunny-outline"
        title={t('noTrip.title')}
        message={t('noTrip.message')}
        action={{
          label: t('noTrip.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
        }}
      />
    </Screen>
  );
}

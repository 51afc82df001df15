import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../lib/services';
import { loadStoredState } from '../../lib/start-services';
import { useAppNavigation } from '../../navigation/routes';

/** Replaces Start when the keychain is unreadable, since a new account would overwrite the old one. */
export default function LoadErrorScreen() {
  const { t } = useTranslation(['start', 'common']);
  const navigation = useAppNavigation();
  const services = useServices();
  return (
    <Screen hasBackButton={false}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('loadError.title')}
        message={t('loadError.message')}
      />
      <Button label={t('common:retry')} onPress={() => void loadStoredState(services)} />
      <Button
        variant="plain"
        label={t('loadError.recover')}
        onPress={() => navigation.navigate('RecoverTrips')}
      />
    </Screen>
  );
}

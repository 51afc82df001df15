import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import InviteCodeForm from './InviteCodeForm';
import InviteConfirmation from './InviteConfirmation';

export default function JoinScreen({ navigation, route }: ScreenProps<'Join'>) {
  const { t } = useTranslation('share');
  const { token } = route.params;
  return (
    <Screen title={t('join.title')}>
      {token ? (
        <InviteConfirmation
          key={token}
          token={token}
          onChangeCode={() => navigation.setParams({ token: undefined })}
        />
      ) : (
        <InviteCodeForm onSubmit={newToken => navigation.setParams({ token: newToken })} />
      )}
    </Screen>
  );
}

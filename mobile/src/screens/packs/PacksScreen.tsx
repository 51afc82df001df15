import { hasActivePack, PACK_VALIDITY_DAYS, type PackKind } from '@duru/core/api/packs';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/account-queries';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useIsOnline } from '../../lib/connectivity';
import { usePlatform } from '../../lib/services';
import type { ScreenProps } from '../../navigation/routes';
import ActivePackCard from './ActivePackCard';
import BuyButton from './BuyButton';
import PackOffer from './PackOffer';
import RestoreButton from './RestoreButton';

export default function PacksScreen({ navigation, route }: ScreenProps<'Packs'>) {
  const { t } = useTranslation(['packs', 'common']);
  const { billing } = usePlatform();
  const isOnline = useIsOnline();
  const packs = useMe().data?.packs ?? [];
  const requiredKind = route.params?.requiredKind;
  const kinds: PackKind[] = requiredKind === 'ai' ? ['ai', 'self'] : ['self', 'ai'];
  // With `requiredKind`, the server has just asked for a pack, whatever the cached list says.
  const isRedundant = (kind: PackKind) =>
    !requiredKind &&
    hasActivePack(
      packs.filter(pack => pack.estimatesLeft !== 0),
      kind,
      new Date(),
    );
  const returnIfUnlocked = (grantedKind: PackKind) => {
    const isUnlocked = requiredKind === 'self' || requiredKind === grantedKind;
    if (isUnlocked && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen title={t('title')}>
      {!billing && <Notice tone="warning" message={t('unavailable')} />}
      {billing && !isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('common:error.offline')} />
      )}
      {requiredKind && (
        <Notice tone="accent" icon="lock-open-outline" message={t(`required.${requiredKind}`)} />
      )}
      {packs.length > 0 && (
        <Section title={t('active')}>
          {packs.map(pack => (
            <ActivePackCard key={pack.id} pack={pack} />
          ))}
        </Section>
      )}
      <Text variant="lead">{t('terms', { days: PACK_VALIDITY_DAYS })}</Text>
      {kinds.map(kind => (
        <PackOffer key={kind} kind={kind}>
          {billing && !isRedundant(kind) && (
            <BuyButton billing={billing} kind={kind} onGranted={returnIfUnlocked} />
          )}
        </PackOffer>
      ))}
      <Text variant="caption">{t('free')}</Text>
      {billing && <RestoreButton billing={billing} onGranted={returnIfUnlocked} />}
    </Screen>
  );
}

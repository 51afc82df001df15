import { createAccount } from '@duru/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useApiMutation } from '../../api/queries';
import Button from '../../components/Button';
import Column from '../../components/Column';
import FocusedStatusBar from '../../components/FocusedStatusBar';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { showErrorToast } from '../../lib/error-message';
import { useServices } from '../../lib/services';
import { useAppNavigation } from '../../navigation/routes';
import { colors, spacing } from '../../theme/tokens';
import StartMap from './StartMap';

export default function StartScreen() {
  const { t } = useTranslation('start');
  const navigation = useAppNavigation();
  const { session } = useServices();
  const accountCreation = useApiMutation(createAccount, {
    onSuccess: ({ account, token }) => session.signIn({ accountId: account.id, token }),
    onError: showErrorToast,
  });

  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar isOverDark />
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="display" color="onShell" role="heading" isCentered>
          {t('name')}
        </Text>
        <View style={styles.picture}>
          <StartMap />
        </View>
        <Column>
          <Text variant="hero" color="onShell" isCentered style={styles.tagline}>
            {t('tagline')}
          </Text>
          <Text variant="lead" color="onShellMuted" isCentered>
            {t('summary')}
          </Text>
        </Column>
      </ScrollView>
      <Column style={styles.actions}>
        <Button
          variant="onShell"
          label={t('start')}
          isLoading={accountCreation.isPending}
          onPress={() => accountCreation.mutate({})}
        />
        <Text variant="caption" color="onShellMuted" isCentered>
          {t('privacy')}
        </Text>
        <Touchable style={styles.link} onPress={() => navigation.navigate('RecoverTrips')}>
          <Text variant="strong" color="onShellMuted" isCentered>
            {t('recover')}
          </Text>
        </Touchable>
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.shell },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xxl, padding: spacing.xxl },
  actions: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.sm },
  tagline: { marginHorizontal: -spacing.md },
  link: { justifyContent: 'center' },
  picture: { flex: 1, minHeight: 220, marginHorizontal: -spacing.xxl, marginVertical: -spacing.xl },
});

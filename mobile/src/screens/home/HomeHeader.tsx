import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { colors, radii, spacing } from '../../theme/tokens';
import LastResultsRow from '../results/LastResultsRow';
import SyncNotices from '../sync/SyncNotices';
import EntryTile from './EntryTile';
import HeroMap from './HeroMap';
import RequestComposer from './RequestComposer';

export default function HomeHeader() {
  const { t } = useTranslation(['home', 'start', 'share']);
  const navigation = useAppNavigation();
  return (
    <View style={styles.shell}>
      <View style={styles.overscroll} />
      <HeroMap />
      <Column gap="xl" style={styles.hero}>
        <Text variant="subtitle" color="onShellMuted">
          {t('start:name')}
        </Text>
        <Text variant="hero" color="onShell" role="heading">
          {t('headline')}
        </Text>
        <RequestComposer />
      </Column>
      <Column gap="lg" style={styles.sheet}>
        <View style={styles.entries}>
          <EntryTile
            icon="map-outline"
            title={t('studio')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Studio' })}
          />
          <EntryTile
            icon="compass-outline"
            title={t('browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
          />
        </View>
        <LastResultsRow />
        <SyncNotices />
        <Row wraps style={styles.tripsHeading}>
          <Text variant="subtitle" role="heading">
            {t('myTrips')}
          </Text>
          <Button
            isCompact
            variant="plain"
            icon="enter-outline"
            label={t('share:join.title')}
            onPress={() => navigation.navigate('Join', {})}
          />
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { backgroundColor: colors.shell },
  // Covers the white list when iOS lets it be pulled down.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: '100%',
    backgroundColor: colors.shell,
  },
  hero: { padding: spacing.lg, paddingTop: spacing.xl },
  sheet: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tripsHeading: { justifyContent: 'space-between', marginRight: -spacing.md },
  entries: { flexDirection: 'row', gap: spacing.sm },
});

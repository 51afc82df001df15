import { ENTRY_RULES } from '@duru/core/checks/entry-rules';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import Section from '../../components/Section';
import Text from '../../components/Text';
import TripGate from '../../components/TripGate';
import { useLocale } from '../../i18n/use-locale';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import FindingCard from './FindingCard';
import { useDescribeFinding } from './use-describe-finding';
import { useTripCheck } from './use-trip-check';

function TripCheck({ trip }: { trip: Trip }) {
  const { t } = useTranslation(['check', 'trip']);
  const { formatDateWithYear } = useLocale();
  const { findings, schengenDayCount, isLoading, isIncomplete } = useTripCheck(trip);
  const describeFinding = useDescribeFinding(trip.id);
  return (
    <Screen title={t('trip:tool.TripCheck.title')} isScrollable={false}>
      <ScreenList
        data={findings}
        renderItem={({ item }) => <FindingCard kind={item.kind} {...describeFinding(item)} />}
        ListHeaderComponent={
          <Column style={styles.header}>
            {findings.length > 0 && (
              <Text variant="subtitle">{t('findingCount', { count: findings.length })}</Text>
            )}
            {isIncomplete && <Notice icon="cloud-offline-outline" message={t('guidesMissing')} />}
          </Column>
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('allClear.title')}
              message={t('allClear.detail')}
            />
          )
        }
        ListFooterComponent={
          <Section title={t('entryRules')}>
            {schengenDayCount > 0 && (
              <Text variant="strong">
                {t('schengenDays', { count: schengenDayCount, ...ENTRY_RULES.schengen })}
              </Text>
            )}
            <Text variant="caption">
              {t('entryRulesDate', { date: formatDateWithYear(ENTRY_RULES.asOfDate) })}
            </Text>
          </Section>
        }
      />
    </Screen>
  );
}

export default function TripCheckScreen({ route }: ScreenProps<'TripCheck'>) {
  return <TripGate tripId={route.params.tripId}>{trip => <TripCheck trip={trip} />}</TripGate>;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});

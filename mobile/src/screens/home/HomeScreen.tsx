import { sortTrips } from '@duru/core/trip/countdown';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Card from '../../components/Card';
import FocusedStatusBar from '../../components/FocusedStatusBar';
import ListGap from '../../components/ListGap';
import Text from '../../components/Text';
import { useBottomInset } from '../../navigation/bottom-inset';
import { useAppNavigation } from '../../navigation/routes';
import { useIdleTask } from '../../navigation/use-idle-task';
import { useTrip, useTrips } from '../../store/trip-hooks';
import { colors, spacing } from '../../theme/tokens';
import HomeHeader from './HomeHeader';
import TripCard from './TripCard';
import TripOptionsSheet from './TripOptionsSheet';
import { useLocalDate } from './use-local-date';

/** A trip that is added at the top must come into view. */
const SCROLL_ANCHORING = { disabled: true };

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const trips = useTrips();
  const today = useLocalDate();
  const sortedTrips = useMemo(() => sortTrips(trips, today), [trips, today]);
  const [optionsTripId, setOptionsTripId] = useState<string>();
  const optionsTrip = useTrip(optionsTripId);
  const paddingBottom = useBottomInset() + spacing.lg;

  const navigation = useAppNavigation();
  const featuredTripId = sortedTrips[0]?.id;
  useIdleTask(
    useCallback(() => {
      if (featuredTripId) {
        navigation.preload('Trip', { tripId: featuredTripId });
      }
    }, [featuredTripId, navigation]),
  );

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <FocusedStatusBar isOverDark />
      <View style={styles.list}>
        <FlashList
          data={sortedTrips}
          keyExtractor={trip => trip.id}
          getItemType={(_, index) => (index === 0 ? 'featured' : 'compact')}
          renderItem={({ item, index }) => (
            <TripCard
              trip={item}
              today={today}
              isFeatured={index === 0}
              onOpenOptions={setOptionsTripId}
            />
          )}
          ListHeaderComponent={HomeHeader}
          ListEmptyComponent={
            <Card style={styles.emptyCard}>
              <Text variant="lead" isCentered>
                {t('noTrips')}
              </Text>
            </Card>
          }
          ItemSeparatorComponent={ListGap}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        />
      </View>
      {optionsTrip && (
        <TripOptionsSheet trip={optionsTrip} onClose={() => setOptionsTripId(undefined)} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.shell },
  // Shorter than an `EmptyState`, so that a small phone shows the message above the tab pill.
  emptyCard: { marginHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  list: { flex: 1, backgroundColor: colors.surface },
});

import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import AgesEditor from '../../components/AgesEditor';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useIsOnline } from '../../lib/connectivity';
import { useAppNavigation } from '../../navigation/routes';
import MountainPicker from './MountainPicker';
import PlanBreakdown from './PlanBreakdown';
import PlanList from './PlanList';
import RecommendationCard from './RecommendationCard';
import { usePassAdvice } from './use-pass-advice';

interface RailPassesProps {
  trip: Trip;
}

export default function RailPasses({ trip }: RailPassesProps) {
  const { t } = useTranslation('passes');
  const { formatDateWithYear } = useLocale();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = usePassAdvice(trip);
  const openRouteEditor = () => navigation.navigate('EditRoute', { tripId: trip.id });

  return (
    <QueryView query={query}>
      {advice => {
        const hasRides = advice.rides.length > 0;
        return (
          <>
            {!isOnline && (
              <Notice tone="warning" icon="cloud-offline-outline" message={t('offline')} />
            )}
            {hasRides ? (
              <RecommendationCard advice={advice} travellers={trip.travellers} />
            ) : (
              <EmptyState
                icon="train-outline"
                title={t('empty')}
                message={t('emptyHint')}
                action={{ label: t('editRoute'), onPress: openRouteEditor }}
              />
            )}

            {hasRides && <AgesEditor trip={trip} />}
            {advice.mountainRailways.length > 0 && (
              <MountainPicker trip={trip} railways={advice.mountainRailways} />
            )}

            {advice.plans.length > 0 && <PlanList advice={advice} />}
            {hasRides && (
              <Section title={t('legByLeg')}>
                <PlanBreakdown advice={advice} plan={advice.recommended} />
                <Text variant="caption">
                  {t('footnote', {
                    year: advice.priceYear,
                    date: formatDateWithYear(advice.ratesDate),
                  })}
                  {advice.isStartDateAssumed && ` ${t('assumedDates')}`}
                </Text>
              </Section>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import { useEstimate } from '../estimate/estimate-queries';
import BudgetView from './BudgetView';

function TripBudget({ trip }: { trip: Trip }) {
  const { t } = useTranslation('budget');
  const query = useEstimate(trip);
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryView query={query}>
        {estimate =>
          estimate ? (
            <BudgetView trip={trip} estimate={estimate} />
          ) : (
            <EmptyState icon="wallet-outline" title={t('noEstimate')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export default function BudgetScreen({ route }: ScreenProps<'Budget'>) {
  return <TripGate tripId={route.params.tripId}>{trip => <TripBudget trip={trip} />}</TripGate>;
}

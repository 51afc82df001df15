import type { MatchResult } from '@duru/core/api/matching';
import { DEFAULT_TRAVELLERS } from '@duru/core/trip/new-trip';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import MatchedRouteCard from './MatchedRouteCard';
import { usePickRoute } from './use-pick-route';

interface MatchedRoutesProps {
  match: MatchResult;
}

export default function MatchedRoutes({ match }: MatchedRoutesProps) {
  const { t } = useTranslation('results');
  const pickRoute = usePickRoute();
  const { conditions, problem, routes } = match;
  if (problem) {
    return (
      <>
        <EmptyState
          icon="trail-sign-outline"
          title={t('problem.title')}
          message={t(`problem.${problem.code}`, { limit: problem.limit })}
        />
        <Notice message={t('problem.nothingUsed')} />
      </>
    );
  }
  return (
    <>
      {routes.every(route => route.fitsBudget === false) && (
        <Notice tone="warning" icon="wallet-outline" message={t('noneFitsBudget')} />
      )}
      {routes.map((route, index) => (
        <MatchedRouteCard
          key={index}
          route={route}
          isBest={index === 0}
          travellers={conditions.travellers ?? DEFAULT_TRAVELLERS}
          onPick={() => pickRoute(match, route.stops)}
        />
      ))}
      <Text variant="caption">{t('priceNote')}</Text>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import EditableConditions from './EditableConditions';
import MatchError from './MatchError';
import MatchedRoutes from './MatchedRoutes';
import { useRouteMatch } from './use-route-match';

export default function RouteResultsScreen({ route }: ScreenProps<'RouteResults'>) {
  const { t } = useTranslation('results');
  const { match, isLoading, error, retry, refine } = useRouteMatch(route.params);
  return (
    <Screen title={t('title')}>
      <Text color="secondary" numberOfLines={2}>
        “{route.params.text}”
      </Text>
      {match && <EditableConditions match={match} isDisabled={isLoading} onChange={refine} />}
      {isLoading ? (
        <LoadingState rowCount={2} rowHeight={320} />
      ) : (
        <>
          {error && <MatchError error={error} onRetry={retry} />}
          {match && <MatchedRoutes match={match} />}
        </>
      )}
    </Screen>
  );
}

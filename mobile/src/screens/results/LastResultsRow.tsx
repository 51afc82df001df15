import { getLatestMatch } from '@duru/core/api/matching';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../api/queries';
import ActionRow from '../../components/ActionRow';
import { useAppNavigation } from '../../navigation/routes';

/** Reopens the latest route request, offline too. Shows nothing before the first one. */
export default function LastResultsRow() {
  const { t } = useTranslation('results');
  const navigation = useAppNavigation();
  const match = useCachedQuery(getLatestMatch, {}).data?.match;
  if (!match) {
    return null;
  }
  return (
    <ActionRow
      icon="time-outline"
      title={t('reopen')}
      subtitle={match.text}
      onPress={() =>
        navigation.navigate('RouteResults', { text: match.text, reopenedMatch: match })
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import PackGate from '../../components/PackGate';
import Screen from '../../components/Screen';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import Conversation from './Conversation';

export default function AssistantScreen({ route }: ScreenProps<'Assistant'>) {
  const { t } = useTranslation('assistant');
  const { tripId, text } = route.params;
  return (
    <TripGate tripId={tripId}>
      {trip => (
        <Screen title={t('title')} isScrollable={false}>
          <PackGate requiredKind="ai" title={t('introTitle')} message={t('intro')}>
            <Conversation trip={trip} initialText={text} />
          </PackGate>
        </Screen>
      )}
    </TripGate>
  );
}

import { useTranslation } from 'react-i18next';

import PackGate from '../../components/PackGate';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import GuidebookGenerator from './GuidebookGenerator';
import GuidebookReader from './GuidebookReader';
import { useKeptGuidebook } from './use-guidebook';

/** A kept copy opens without a connection, and after the pack has expired. */
export default function GuidebookScreen({ route }: ScreenProps<'Guidebook'>) {
  const { t } = useTranslation('guidebook');
  const { tripId } = route.params;
  const keptQuery = useKeptGuidebook(tripId);
  const guidebook = keptQuery.data;
  return (
    <TripGate tripId={tripId}>
      {trip =>
        guidebook ? (
          <GuidebookReader key={guidebook.file.path} trip={trip} guidebook={guidebook} />
        ) : (
          <Screen title={t('title')}>
            <QueryView query={keptQuery}>
              {() => (
                <PackGate requiredKind="self" title={t('offer.title')} message={t('offer.message')}>
                  <GuidebookGenerator tripId={tripId} />
                </PackGate>
              )}
            </QueryView>
          </Screen>
        )
      }
    </TripGate>
  );
}

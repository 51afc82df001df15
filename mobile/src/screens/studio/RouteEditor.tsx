import { getSuggestions } from '@duru/core/api/suggestions';
import type { City } from '@duru/core/catalogue/city';
import { getMonth } from '@duru/core/time/dates';
import type { NewStop } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApiQuery } from '../../api/queries';
import ActionRow from '../../components/ActionRow';
import BackButton from '../../components/BackButton';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import LoadingState from '../../components/LoadingState';
import MapScreen from '../../components/MapScreen';
import Notice from '../../components/Notice';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import { useAppNavigation } from '../../navigation/routes';
import type { RouteDraft } from '../../store/route-draft';
import { useRouteLegs } from '../route/use-route-legs';
import CitySearchButton from './CitySearchButton';
import DraftActions from './DraftActions';
import DraftSummary from './DraftSummary';
import { showRejection } from './show-rejection';
import StopList from './StopList';
import SuggestionList from './SuggestionList';
import { useEditorMap } from './use-editor-map';

const SUGGESTIONS_HEIGHT = 72;

interface RouteEditorProps {
  draft: RouteDraft;
  /** The trip whose route is being edited, if it exists already. */
  trip?: Trip;
  onSave: (stops: NewStop[]) => void;
}

export default function RouteEditor({ draft, trip, onSave }: RouteEditorProps) {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();
  // Only the cities are read here, so that a change of nights does not draw the map again.
  const cityIds = useStore(
    draft.state,
    useShallow(({ stops }) => stops.map(stop => stop.cityId)),
  );
  const month = trip?.startDate ? getMonth(trip.startDate) : undefined;
  const { legs, durationMin } = useRouteLegs(cityIds, month);
  // The pin and the totals answer a tap; the suggestions and the stop list follow.
  const paintedCityIds = useValueAfterPaint(cityIds);
  const hasStops = paintedCityIds.length > 0;
  const suggestions = useApiQuery(
    getSuggestions,
    { query: { route: paintedCityIds.join() } },
    { keepsPreviousData: true },
  );
  const { mapContent, fitRoute } = useEditorMap(draft, cityIds);
  const scrollRef = useAnimatedRef<ScrollView>();

  const addCity = useCallback(
    (city: City) => {
      showRejection(draft.appendCity(city));
      fitRoute();
    },
    [draft, fitRoute],
  );

  return (
    <MapScreen
      mapContent={mapContent}
      isMapPrimary
      header={
        <>
          {trip && <BackButton variant="floating" />}
          <CitySearchButton onSelect={addCity} />
        </>
      }>
      <DraftSummary draft={draft} durationMin={durationMin} onSave={onSave} />
      <DrawerScrollView ref={scrollRef}>
        {suggestions.isPending && <LoadingState rowCount={1} rowHeight={SUGGESTIONS_HEIGHT} />}
        {suggestions.isError && <Notice icon="cloud-offline-outline" message={t('offline')} />}
        {suggestions.data && (
          <SuggestionList
            title={t(hasStops ? 'nextStops' : 'firstStops')}
            suggestions={suggestions.data.next}
            basis={suggestions.data.nextBasis}
            onSelect={addCity}
          />
        )}
        {!hasStops && !trip && (
          <ActionRow
            icon="compass-outline"
            title={t('browseRoutes')}
            subtitle={t('browseRoutesHint')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Browse' })}
          />
        )}
        {hasStops && (
          <>
            <StopList draft={draft} legs={legs} tripId={trip?.id} scrollRef={scrollRef} />
            <DraftActions draft={draft} month={month} />
            {suggestions.data && (
              <SuggestionList
                title={t('alsoChose')}
                suggestions={suggestions.data.alsoChose}
                basis={suggestions.data.alsoChoseBasis}
                onSelect={addCity}
              />
            )}
          </>
        )}
      </DrawerScrollView>
    </MapScreen>
  );
}

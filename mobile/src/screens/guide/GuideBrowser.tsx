import type { City } from '@duru/core/catalogue/city';
import type { Place } from '@duru/core/catalogue/place';
import type { Trip } from '@duru/core/trip/trip';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type LayoutRectangle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import BackButton from '../../components/BackButton';
import Column from '../../components/Column';
import type { DrawerHandle } from '../../components/drawer/Drawer';
import DrawerList from '../../components/drawer/DrawerList';
import EmptyState from '../../components/EmptyState';
import MapScreen from '../../components/MapScreen';
import QueryView from '../../components/QueryView';
import SearchPill from '../../components/SearchPill';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import CityOverview from './CityOverview';
import { findPlannedItem } from './place-facts';
import PlaceCard from './PlaceCard';
import { useGuideMapContent } from './use-guide-map-content';
import { GUIDE_TABS, useGuidePlaces, type GuideTab } from './use-guide-places';

/** In points. Part of the list's own viewport is usually below the screen, and is drawn too. */
const DRAW_DISTANCE = 200;

export interface GuideBrowserHandle {
  selectPlace(placeId: string): void;
}

interface GuideBrowserProps {
  city: City;
  trip: Trip | undefined;
  onOpenPlace: (place: Place, cardFrame: LayoutRectangle) => void;
  onAddPlace: (place: Place) => void;
  onOpenCity: (cityId: string) => void;
  ref?: Ref<GuideBrowserHandle>;
}

/** The map and the list show the same places. The selected one is listed first, then those in view. */
function GuideBrowser({ city, trip, onOpenPlace, onAddPlace, onOpenCity, ref }: GuideBrowserProps) {
  const { t } = useTranslation(['guide', 'search']);
  const cityName = useLocale().getName(city);
  const drawerRef = useRef<DrawerHandle>(null);
  const listRef = useRef<FlashListRef<Place>>(null);
  const [tab, setTab] = useState<GuideTab>('see');
  const [searchText, setSearchText] = useState('');
  const [selectedPlace, setSelectedPlace] = useState<Place>();
  const [visiblePlaceIds, setVisiblePlaceIds] = useState<string[] | null>(null);
  const isSearching = searchText !== '';
  // Until the drawer is measured its content has no height limit, and every card would be mounted.
  const maxListHeight = useSafeAreaFrame().height;

  const { query, places, shownPlaces } = useGuidePlaces(city.id, tab, searchText);
  const mappedPlaces = useMemo(
    () => (selectedPlace ? [...new Set([selectedPlace, ...shownPlaces])] : shownPlaces),
    [selectedPlace, shownPlaces],
  );
  const listedPlaces = useMemo(() => {
    const visiblePlaces = mappedPlaces.filter(
      place => place === selectedPlace || visiblePlaceIds?.includes(place.id),
    );
    return [...new Set([...visiblePlaces, ...mappedPlaces])];
  }, [mappedPlaces, selectedPlace, visiblePlaceIds]);

  const followMap = useCallback((placeIds: string[] | null) => {
    setVisiblePlaceIds(placeIds);
    if (placeIds) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, []);
  const resetList = useCallback((firstPlace?: Place) => {
    setSelectedPlace(firstPlace);
    setVisiblePlaceIds(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);
  const selectPlace = useCallback(
    (placeId: string) => {
      const place = places.find(({ id }) => id === placeId);
      if (place) {
        Keyboard.dismiss();
        setTab(place.category);
        resetList(place);
        drawerRef.current?.snapTo('middle');
      }
    },
    [places, resetList],
  );
  useImperativeHandle(ref, () => ({ selectPlace }), [selectPlace]);
  const mapContent = useGuideMapContent(city, mappedPlaces, selectedPlace, selectPlace, followMap);

  const header = (
    <>
      <BackButton variant="floating" />
      <Column grows>
        <SearchPill
          label={t('search', { city: cityName })}
          value={searchText}
          onFocus={() => drawerRef.current?.snapTo('high')}
          onChangeText={text => {
            setSearchText(text);
            resetList();
          }}
        />
      </Column>
    </>
  );
  const emptyState = isSearching ? (
    <EmptyState icon="search" title={t('search:noMatch')} message={t('search:noMatchHint')} />
  ) : (
    <EmptyState icon="map-outline" title={t('emptyCategory')} message={t('emptyCategoryHint')} />
  );

  return (
    <MapScreen mapContent={mapContent} header={header} drawerRef={drawerRef}>
      <Column gap="sm" style={styles.heading}>
        <Text variant="title" role="heading">
          {cityName}
        </Text>
        {!isSearching && (
          <SegmentedControl
            values={GUIDE_TABS}
            selectedValue={tab}
            getLabel={name => t(`tab.${name}`)}
            onChange={name => {
              setTab(name);
              resetList();
            }}
          />
        )}
      </Column>
      {tab === 'overview' && !isSearching ? (
        <CityOverview city={city} onCityPress={onOpenCity} />
      ) : (
        <DrawerList
          ref={listRef}
          data={listedPlaces}
          keyExtractor={place => place.id}
          style={{ maxHeight: maxListHeight }}
          drawDistance={DRAW_DISTANCE}
          keyboardDismissMode="on-drag"
          ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
          renderItem={({ item: place }) => (
            <PlaceCard
              place={place}
              plannedItem={findPlannedItem(place, trip)}
              isSelected={place === selectedPlace}
              onOpen={onOpenPlace}
              onLocate={selectPlace}
              onAdd={onAddPlace}
            />
          )}
        />
      )}
    </MapScreen>
  );
}

export default memo(GuideBrowser);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import type { City } from '@duru/core/catalogue/city';
import type { Place } from '@duru/core/catalogue/place';
import type { Trip } from '@duru/core/trip/trip';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type LayoutRectangle } from 'react-native';

import BackButton from '../../components/BackButton';
import Column from '../../components/Column';
import type { DrawerHandle } from '../../components/drawer/Drawer';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import MapScreen from '../../components/MapScreen';
import Page from '../../components/pages/Page';
import QueryView from '../../components/QueryView';
import SearchPill from '../../components/SearchPill';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import CityOverview from './CityOverview';
import PlaceList from './PlaceList';
import { useGuideMapContent } from './use-guide-map-content';
import { GUIDE_TABS, useGuidePlaces, type GuideTab } from './use-guide-places';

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
  const [tab, setTab] = useState<GuideTab>('see');
  const [searchText, setSearchText] = useState('');
  const [selectedPlace, setSelectedPlace] = useState<Place>();
  const [visiblePlaceIds, setVisiblePlaceIds] = useState<string[] | null>(null);
  const isSearching = searchText !== '';

  const { query, places, placesByTab, matchingPlaces } = useGuidePlaces(city.id, searchText);
  const shownPlaces = isSearching ? matchingPlaces : placesByTab[tab];
  const mappedPlaces = useMemo(
    () => (selectedPlace ? [...new Set([selectedPlace, ...shownPlaces])] : shownPlaces),
    [selectedPlace, shownPlaces],
  );
  const listedPlaces = useMemo(() => {
    const visiblePlaces = mappedPlaces.filter(
      place => place === selectedPlace || visiblePlaceIds?.includes(place.id),
    );
    return visiblePlaces.length > 0
      ? [...new Set([...visiblePlaces, ...mappedPlaces])]
      : mappedPlaces;
  }, [mappedPlaces, selectedPlace, visiblePlaceIds]);

  const resetList = useCallback((firstPlace?: Place) => {
    setSelectedPlace(firstPlace);
    setVisiblePlaceIds(null);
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
  const mapContent = useGuideMapContent(
    city,
    mappedPlaces,
    selectedPlace,
    selectPlace,
    setVisiblePlaceIds,
  );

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
  const listProps = { trip, onOpen: onOpenPlace, onLocate: selectPlace, onAdd: onAddPlace };
  function renderPage(name: GuideTab) {
    if (name === 'overview' && !(name === tab && isSearching)) {
      return <CityOverview city={city} onCityPress={onOpenCity} />;
    }
    if (!query.data) {
      return (
        <DrawerScrollView>
          <QueryView query={query}>{() => null}</QueryView>
        </DrawerScrollView>
      );
    }
    return (
      <PlaceList
        places={name === tab ? listedPlaces : placesByTab[name]}
        selectedPlace={selectedPlace}
        isSearchResult={name === tab && isSearching}
        {...listProps}
      />
    );
  }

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
      <Column grows>
        {GUIDE_TABS.map(name => (
          <Page key={name} isActive={name === tab}>
            {renderPage(name)}
          </Page>
        ))}
      </Column>
    </MapScreen>
  );
}

export default memo(GuideBrowser);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

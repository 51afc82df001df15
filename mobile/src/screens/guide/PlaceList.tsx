import type { Place } from '@duru/core/catalogue/place';
import type { Trip } from '@duru/core/trip/trip';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import DrawerList from '../../components/drawer/DrawerList';
import EmptyState from '../../components/EmptyState';
import { findPlannedItem } from './place-facts';
import PlaceCard, { type PlaceActions } from './PlaceCard';

/** In points. Part of the list's own viewport is usually below the screen, and is drawn too. */
const DRAW_DISTANCE = 200;

interface PlaceListProps extends PlaceActions {
  /** The list returns to its top when this changes. */
  places: readonly Place[];
  selectedPlace?: Place;
  isSearchResult?: boolean;
  trip: Trip | undefined;
}

function PlaceList({ places, selectedPlace, isSearchResult, trip, ...actions }: PlaceListProps) {
  const { t } = useTranslation(['guide', 'search']);
  const listRef = useRef<FlashListRef<Place>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [places]);

  const emptyState = isSearchResult ? (
    <EmptyState icon="search" title={t('search:noMatch')} message={t('search:noMatchHint')} />
  ) : (
    <EmptyState icon="map-outline" title={t('emptyCategory')} message={t('emptyCategoryHint')} />
  );

  return (
    <DrawerList
      ref={listRef}
      data={places}
      keyExtractor={place => place.id}
      drawDistance={DRAW_DISTANCE}
      ListEmptyComponent={emptyState}
      renderItem={({ item: place }) => (
        <PlaceCard
          place={place}
          plannedItem={findPlannedItem(place, trip)}
          isSelected={place === selectedPlace}
          {...actions}
        />
      )}
    />
  );
}

export default memo(PlaceList);

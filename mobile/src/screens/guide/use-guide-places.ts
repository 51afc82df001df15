import { listPlaces } from '@duru/core/api/catalogue';
import { placeCategorySchema, type Place } from '@duru/core/catalogue/place';
import { createNameSearch } from '@duru/core/text/name-search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../api/queries';

export const GUIDE_TABS = [...placeCategorySchema.options, 'overview'] as const;
export type GuideTab = (typeof GUIDE_TABS)[number];

const NO_PLACES: readonly Place[] = [];

/** A search covers every category, and also matches a kind, such as "museum". */
export function useGuidePlaces(cityId: string, searchText: string) {
  const { t } = useTranslation('guide');
  const query = useCachedQuery(listPlaces, { params: { id: cityId } });
  const places = query.data?.places ?? NO_PLACES;
  const placesByTab = useMemo((): Record<GuideTab, readonly Place[]> => {
    const listCategory = (category: Place['category']) =>
      places.filter(place => place.category === category);
    return {
      see: listCategory('see'),
      eat: listCategory('eat'),
      shop: listCategory('shop'),
      overview: places,
    };
  }, [places]);

  const searchPlaces = useMemo(
    () => createNameSearch(places, place => [place.name, place.nameKo, t(`kind.${place.kind}`)]),
    [places, t],
  );
  const matchingPlaces = useMemo(() => searchPlaces(searchText), [searchPlaces, searchText]);
  return { query, places, placesByTab, matchingPlaces };
}

import { listPlaces } from '@duru/core/api/catalogue';
import type { Place } from '@duru/core/catalogue/place';
import { createNameSearch } from '@duru/core/text/name-search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../api/queries';
import { useLocale } from '../i18n/use-locale';
import SearchSheet from './SearchSheet';

interface PlacePickerProps {
  title: string;
  cityId: string;
  onSelect: (place: Place) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export default function PlacePicker({ cityId, ...sheetProps }: PlacePickerProps) {
  const { t } = useTranslation('guide');
  const { getName, getCityName } = useLocale();
  const places = useCachedQuery(listPlaces, { params: { id: cityId } }).data?.places;
  const searchPlaces = useMemo(
    () => createNameSearch(places ?? [], place => [place.name, place.nameKo]),
    [places],
  );
  return (
    <SearchSheet
      searchLabel={t('search', { city: getCityName(cityId) })}
      searchOptions={searchPlaces}
      getTitle={getName}
      getDetail={place => t(`kind.${place.kind}`)}
      {...sheetProps}
    />
  );
}

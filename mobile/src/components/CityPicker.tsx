import type { City } from '@duru/core/catalogue/city';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../i18n/use-locale';
import { searchCities } from '../lib/cities';
import SearchSheet from './SearchSheet';

interface CityPickerProps {
  title: string;
  onSelect: (city: City) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export default function CityPicker(props: CityPickerProps) {
  const { t } = useTranslation('search');
  const { getName, getCountryName } = useLocale();
  return (
    <SearchSheet
      searchLabel={t('searchCities')}
      searchOptions={searchCities}
      getTitle={getName}
      getDetail={city => getCountryName(city.country)}
      {...props}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PickerField from '../../components/PickerField';
import SearchSheet from '../../components/SearchSheet';
import { useLocale } from '../../i18n/use-locale';
import { findCity } from '../../lib/cities';
import { searchZoneCities, type TripRoute, type ZoneCity } from './zone-cities';

interface ZoneCityFieldProps {
  trip: TripRoute;
  label: string;
  value: ZoneCity;
  onChange: (city: ZoneCity) => void;
}

export default function ZoneCityField({ trip, label, value, onChange }: ZoneCityFieldProps) {
  const { t } = useTranslation(['bookings', 'search']);
  const { getName, getCountryName } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <PickerField
      label={label}
      icon="globe-outline"
      valueText={t('form.localTime', { city: getName(value) })}
      onPress={() => setIsPickerOpen(true)}>
      {isPickerOpen && (
        <SearchSheet
          title={label}
          searchLabel={t('search:searchCities')}
          searchOptions={query => searchZoneCities(trip, query)}
          getTitle={getName}
          getDetail={city => getCountryName(findCity(city.id)?.country ?? '')}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}

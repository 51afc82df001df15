import { listDayTrips } from '@duru/core/api/day-trips';
import type { City } from '@duru/core/catalogue/city';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../api/queries';
import DrawerScrollView from '../../components/drawer/DrawerScrollView';
import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import GettingAround from '../transit/GettingAround';
import DayTripCard from './DayTripCard';

interface CityOverviewProps {
  city: City;
  onCityPress: (cityId: string) => void;
}

/** What the guide says about the city as a whole. */
function CityOverview({ city, onCityPress }: CityOverviewProps) {
  const { t } = useTranslation('guide');
  const { getCitySummary } = useLocale();
  const query = useCachedQuery(listDayTrips, { params: { id: city.id } });
  return (
    <DrawerScrollView>
      <Text variant="lead">{getCitySummary(city)}</Text>
      <GettingAround cityId={city.id} />
      <Section title={t('dayTrips')}>
        <QueryView query={query}>
          {({ dayTrips }) =>
            dayTrips.length > 0 ? (
              dayTrips.map(dayTrip => (
                <DayTripCard
                  key={dayTrip.cityId}
                  dayTrip={dayTrip}
                  onPress={() => onCityPress(dayTrip.cityId)}
                />
              ))
            ) : (
              <Text>{t('noDayTrips')}</Text>
            )
          }
        </QueryView>
      </Section>
    </DrawerScrollView>
  );
}

export default memo(CityOverview);

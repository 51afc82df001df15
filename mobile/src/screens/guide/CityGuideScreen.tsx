import { listPlaces } from '@duru/core/api/catalogue';
import { listDayTrips } from '@duru/core/api/day-trips';
import { listTickets } from '@duru/core/api/tickets';
import type { Place } from '@duru/core/catalogue/place';
import { listTripDays } from '@duru/core/trip/days';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutRectangle } from 'react-native';

import { useCachedQuery } from '../../api/queries';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Sheet from '../../components/Sheet';
import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import type { ScreenProps } from '../../navigation/routes';
import { useTrip } from '../../store/trip-hooks';
import AddToDayButton from './AddToDayButton';
import ExpandingCard from './ExpandingCard';
import GuideBrowser, { type GuideBrowserHandle } from './GuideBrowser';
import { findPlannedItem } from './place-facts';
import PlaceDayChoices from './PlaceDayChoices';
import PlaceDetail from './PlaceDetail';
import TripChoices from './TripChoices';

interface OpenDetail {
  placeId?: string;
  cardFrame?: LayoutRectangle;
}

function CityGuide({ route, navigation }: ScreenProps<'CityGuide'>) {
  const { cityId, tripId, day, placeId } = route.params;
  const { t } = useTranslation('guide');
  const { getName } = useLocale();
  const city = getCity(cityId);
  const trip = useTrip(tripId);
  const tripDay = trip && listTripDays(trip).find(candidate => candidate.day === day);
  const browserRef = useRef<GuideBrowserHandle>(null);
  const [detail, setDetail] = useState<OpenDetail>({ placeId });
  const [placeToAdd, setPlaceToAdd] = useState<Place | null>(null);

  const request = { params: { id: cityId } };
  const detailPlace = useCachedQuery(listPlaces, request).data?.places.find(
    place => place.id === detail.placeId,
  );
  // Loaded before its tab is opened, so that the whole guide can be read offline.
  useCachedQuery(listDayTrips, request);
  useCachedQuery(listTickets, request);

  const openDetail = useCallback((place: Place, cardFrame: LayoutRectangle) => {
    Keyboard.dismiss();
    setDetail({ placeId: place.id, cardFrame });
  }, []);
  const closeDetail = useCallback(() => setDetail({}), []);
  const openCity = useCallback(
    (id: string) => navigation.push('CityGuide', { cityId: id, tripId, day }),
    [day, navigation, tripId],
  );

  return (
    <>
      <Column grows aria-hidden={detailPlace !== undefined}>
        <GuideBrowser
          ref={browserRef}
          city={city}
          trip={trip}
          onOpenPlace={openDetail}
          onAddPlace={setPlaceToAdd}
          onOpenCity={openCity}
        />
      </Column>
      {detailPlace && (
        <ExpandingCard cardFrame={detail.cardFrame} onCollapsed={closeDetail}>
          <PlaceDetail
            place={detailPlace}
            plannedItem={findPlannedItem(detailPlace, trip)}
            onLocate={() => {
              browserRef.current?.selectPlace(detailPlace.id);
              closeDetail();
            }}
            footer={
              <>
                {trip && tripDay && (
                  <AddToDayButton trip={trip} tripDay={tripDay} place={detailPlace} />
                )}
                <Button
                  variant={tripDay ? 'plain' : 'primary'}
                  isCompact={tripDay !== undefined}
                  label={t(tripDay ? 'addToOtherDay' : 'addToAnyDay')}
                  onPress={() => setPlaceToAdd(detailPlace)}
                />
              </>
            }
          />
        </ExpandingCard>
      )}
      {placeToAdd && (
        <Sheet title={getName(placeToAdd)} onClose={() => setPlaceToAdd(null)}>
          {trip ? (
            <PlaceDayChoices trip={trip} place={placeToAdd} onAdded={() => setPlaceToAdd(null)} />
          ) : (
            <TripChoices city={city} onSelect={id => navigation.setParams({ tripId: id })} />
          )}
        </Sheet>
      )}
    </>
  );
}

// A preloaded guide is given new params when it is opened.
export default function CityGuideScreen(props: ScreenProps<'CityGuide'>) {
  return <CityGuide key={props.route.params.placeId} {...props} />;
}

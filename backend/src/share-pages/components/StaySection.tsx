import {
  getChosenLodging,
  listLodgingOptions,
  type LodgingStay,
} from '@duru/core/estimate/choices';
import type { Estimate } from '@duru/core/estimate/estimate';
import type { LodgingOption } from '@duru/core/estimate/options';
import { createCityBackdrop, type MapMarker } from '@duru/core/map/map-content';
import { joinDetails } from '@duru/core/text/join-details';

import type { DayHighlights } from '../../scheduling/highlights';
import type { PageContext } from '../page-context';
import ListRow from './ListRow';
import SceneMap from './SceneMap';
import Section from './Section';

const LANDMARK_COUNT = 10;
const MAX_ZOOM = 14;
const OPTION_LETTERS = 'ABC';

interface StaySectionProps {
  context: PageContext;
  estimate: Estimate;
  stay: LodgingStay;
  highlights: DayHighlights[];
}

function renderLodgingMap(context: PageContext, cityId: string, lodgings: LodgingOption[]) {
  const { catalogue } = context;
  const markers = lodgings.map(({ name, lat, lon }, index): MapMarker => {
    const badge = OPTION_LETTERS.charAt(index);
    return { id: badge, kind: 'numbered', badge, label: name, lat, lon };
  });
  const landmarks = catalogue.listPlaces(cityId).slice(0, LANDMARK_COUNT);
  const backdrop = createCityBackdrop(catalogue.getCity(cityId), landmarks);
  return (
    <SceneMap
      context={context}
      height={240}
      maxZoom={MAX_ZOOM}
      markers={markers}
      backdrop={backdrop}
    />
  );
}

/** A stop's lodgings, on a map and in a list, and the highlights of its days. */
export default function StaySection({ context, estimate, stay, highlights }: StaySectionProps) {
  const { lodgingKind, estimate: messages } = context.messages;
  const { stop, nights, checkInDate, checkOutDate } = stay;
  const lodgings = nights > 0 ? listLodgingOptions(estimate, stop.id) : [];

  function renderLodging(lodging: LodgingOption, index: number) {
    const isChosen = lodging === getChosenLodging(estimate, stop.id);
    const bedKrw = estimate.usesDormBeds ? lodging.dormBedKrw : null;
    const stars = lodging.rating !== null && messages.formatStars(lodging.rating);
    return (
      <ListRow
        title={`${OPTION_LETTERS.charAt(index)}. ${lodging.name}`}
        details={[joinDetails([lodgingKind[lodging.kind], stars, isChosen && messages.chosen])]}
        price={context.formatKrw(bedKrw ?? lodging.nightlyKrw)}
        priceUnit={bedKrw === null ? messages.roomUnit : messages.bedUnit}
        isHighlighted={isChosen}
      />
    );
  }

  return (
    <Section
      title={`${stop.order + 1}. ${context.getCityName(stop.cityId)}`}
      detail={joinDetails([
        context.formatDateRange(checkInDate, checkOutDate),
        context.messages.nights(nights),
      ])}>
      {lodgings.length > 0 && (
        <>
          {renderLodgingMap(context, stop.cityId, lodgings)}
          <ol>{lodgings.map(renderLodging)}</ol>
        </>
      )}
      <h3>{messages.suggestedSchedule}</h3>
      <ol>
        {highlights.map(({ day, places }) => {
          const [mainSight = messages.freeDay, ...otherSights] = places.map(context.getName);
          return (
            <ListRow
              leading={context.messages.day(day)}
              title={mainSight}
              details={[joinDetails(otherSights)]}
            />
          );
        })}
      </ol>
    </Section>
  );
}

import {
  getChosenFlight,
  getChosenLegOption,
  getChosenLodging,
  listLodgingStays,
} from '@duru/core/estimate/choices';
import { isUnavailable, type Estimate } from '@duru/core/estimate/estimate';
import type { FlightJourney, FlightOption } from '@duru/core/estimate/options';
import { computeEstimateTotal } from '@duru/core/estimate/total';
import { joinDetails } from '@duru/core/text/join-details';
import { countDaysBetween } from '@duru/core/time/dates';
import { getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import { listTripDays } from '@duru/core/trip/days';

import { listDayHighlights } from '../../scheduling/highlights';
import ListRow from '../components/ListRow';
import RouteMap from '../components/RouteMap';
import Section from '../components/Section';
import StaySection from '../components/StaySection';
import type { PageContext } from '../page-context';
import type { PageContent } from '../render-document';

function getTotalLabel({ messages }: PageContext, { partial }: Estimate): string {
  return partial ? messages.estimate.partialTotal : messages.estimate.total;
}

function renderTotal(context: PageContext, estimate: Estimate) {
  const { formatKrw, formatDateWithYear } = context;
  const messages = context.messages.estimate;
  const total = computeEstimateTotal(estimate);
  const formatPart = (part: object, amountKrw: number) =>
    isUnavailable(part) ? messages.unavailable : formatKrw(amountKrw);
  return (
    <Section
      title={getTotalLabel(context, estimate)}
      detail={messages.formatPerPerson(formatKrw(total.perPersonKrw))}>
      <p class="total">{formatKrw(total.totalKrw)}</p>
      <ol>
        <ListRow title={messages.flights} price={formatPart(estimate.flights, total.flightsKrw)} />
        <ListRow title={messages.lodging} price={formatPart(estimate.lodgings, total.lodgingKrw)} />
        {estimate.legs.length > 0 && (
          <ListRow title={messages.legs} price={formatKrw(total.legsKrw)} />
        )}
      </ol>
      <small>
        {messages.formatPriceNote(estimate.priceYear, formatDateWithYear(estimate.ratesDate))}
      </small>
    </Section>
  );
}

function renderJourney(
  { messages, formatDate, formatDuration, getName }: PageContext,
  { departAt, arriveAt, durationMin, hub }: FlightJourney,
  fromCode: string,
  toCode: string,
) {
  const dayOffset = countDaysBetween(getLocalDate(departAt), getLocalDate(arriveAt));
  const arrival = getLocalTime(arriveAt) + (dayOffset > 0 ? ` +${dayOffset}` : '');
  const routing = hub ? messages.estimate.formatVia(getName(hub)) : messages.estimate.nonStop;
  return (
    <ListRow
      leading={formatDate(getLocalDate(departAt))}
      title={`${fromCode} ${getLocalTime(departAt)} → ${toCode} ${arrival}`}
      details={[joinDetails([formatDuration(durationMin), routing])]}
    />
  );
}

function renderFlight(context: PageContext, flight: FlightOption) {
  const { messages, getName, formatKrw } = context;
  const { carrier, carrierKo, priceKrw, outbound, inbound } = flight;
  return (
    <Section title={messages.estimate.flights} detail={messages.estimate.priceForOne}>
      <ol>
        <ListRow
          title={getName({ name: carrier, nameKo: carrierKo })}
          price={formatKrw(priceKrw)}
        />
        {renderJourney(context, outbound, 'ICN', outbound.airport.code)}
        {renderJourney(context, inbound, inbound.airport.code, 'ICN')}
      </ol>
    </Section>
  );
}

function renderLegs(context: PageContext, { legs, choices }: Estimate) {
  const { messages, getCityName, formatDate, formatDuration, formatKrw } = context;
  return (
    <Section title={messages.estimate.legs} detail={messages.estimate.priceForOne}>
      <ol>
        {legs.map(leg => {
          const { kind, durationMin, fareKrw } = getChosenLegOption(leg, choices);
          return (
            <ListRow
              title={`${getCityName(leg.fromCityId)} → ${getCityName(leg.toCityId)}`}
              details={[
                joinDetails([
                  formatDate(leg.date),
                  messages.travelMode[kind],
                  formatDuration(durationMin),
                ]),
              ]}
              price={formatKrw(fareKrw)}
            />
          );
        })}
      </ol>
    </Section>
  );
}

function renderStays(context: PageContext, estimate: Estimate) {
  const days = listTripDays(estimate);
  const highlights = listDayHighlights(context.catalogue, estimate);
  return listLodgingStays(estimate).map(stay => (
    <StaySection
      context={context}
      estimate={estimate}
      stay={stay}
      highlights={highlights.filter(({ day }) => days[day - 1]?.stop.id === stay.stop.id)}
    />
  ));
}

/** Shows the route, date and party that were priced, even if the trip has changed since. */
export function buildEstimatePage(
  context: PageContext,
  title: string,
  estimate: Estimate,
): PageContent {
  const flight = getChosenFlight(estimate);
  const total = `${getTotalLabel(context, estimate)} ${context.formatKrw(estimate.totalKrw)}`;
  const subtitle = context.describeTrip(estimate);
  return {
    label: context.messages.estimate.label,
    title,
    subtitle,
    description: joinDetails([total, subtitle, context.describeRoute(estimate)]),
    map: (
      <RouteMap
        context={context}
        stops={estimate.stops}
        findPosition={stop => getChosenLodging(estimate, stop.id)}
      />
    ),
    sections: [
      renderTotal(context, estimate),
      ...(flight ? [renderFlight(context, flight)] : []),
      ...(estimate.legs.length > 0 ? [renderLegs(context, estimate)] : []),
      ...renderStays(context, estimate),
    ],
  };
}

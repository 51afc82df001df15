import { listTickets } from '@duru/core/api/tickets';
import { computeBudget } from '@duru/core/budget/budget';
import type { Ticket } from '@duru/core/catalogue/ticket';
import type { Estimate } from '@duru/core/estimate/estimate';
import type { Trip } from '@duru/core/trip/trip';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createCachedQuery } from '../../api/queries';
import { getCombinedStatus, useScheduledPlaces } from '../../api/use-scheduled-places';
import { bundledTouristTaxes as touristTaxes } from '../../generated/catalogue';
import { useLocale } from '../../i18n/use-locale';
import { findCountry, getCity } from '../../lib/cities';
import { useServices } from '../../lib/services';

function combineTickets(results: UseQueryResult<{ tickets: Ticket[] }>[]) {
  return {
    ...getCombinedStatus(results),
    tickets: results.flatMap(result => result.data?.tickets ?? []),
  };
}

export function useBudget(trip: Trip, estimate: Estimate) {
  const services = useServices();
  const { language } = useLocale();
  const { findPlace, ...guideStatus } = useScheduledPlaces(trip);
  const cityIds = new Set(estimate.stops.map(stop => stop.cityId));
  const { tickets, ...ticketStatus } = useQueries({
    queries: [...cityIds].map(id => createCachedQuery(services, listTickets, { params: { id } })),
    combine: combineTickets,
  });
  const budget = useMemo(
    () =>
      computeBudget(trip, {
        estimate,
        language,
        tickets,
        touristTaxes,
        findPlace,
        findCountry,
        getCity,
      }),
    [estimate, findPlace, language, tickets, trip],
  );
  return {
    budget,
    isLoading: guideStatus.isLoading || ticketStatus.isLoading,
    isIncomplete: guideStatus.isIncomplete || ticketStatus.isIncomplete,
  };
}

import { getFormatter } from '@duru/core/format/formatter';
import { getLocalizedName, type Language } from '@duru/core/language';
import { joinDetails } from '@duru/core/text/join-details';
import { getEndDate } from '@duru/core/trip/days';
import { countNights } from '@duru/core/trip/stop';
import type { Trip } from '@duru/core/trip/trip';

import type { Catalogue } from '../catalogue/catalogue';
import { MESSAGES } from './messages';

type TripOutline = Pick<Trip, 'startDate' | 'stops' | 'travellers'>;

/** The messages, formats and names of one language. */
export function createPageContext(catalogue: Catalogue, language: Language) {
  const formatter = getFormatter(language);
  const messages = MESSAGES[language];
  const getName = (record: { name: string; nameKo: string }) => getLocalizedName(record, language);
  const getCityName = (cityId: string) => getName(catalogue.getCity(cityId));
  return {
    ...formatter,
    catalogue,
    language,
    messages,
    getName,
    getCityName,
    describeRoute: ({ stops }: TripOutline) =>
      stops.map(stop => getCityName(stop.cityId)).join(' → '),
    describeTrip: (trip: TripOutline) => {
      const { startDate, stops, travellers } = trip;
      const endDate = getEndDate(trip);
      return joinDetails([
        startDate && endDate ? formatter.formatDateRange(startDate, endDate) : messages.noDates,
        messages.nights(countNights(stops)),
        messages.travellers(travellers),
      ]);
    },
  };
}

export type PageContext = ReturnType<typeof createPageContext>;

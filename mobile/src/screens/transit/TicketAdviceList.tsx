import { getTicketAdvice, TYPICAL_RIDES_PER_DAY } from '@duru/core/api/tickets';
import type { Trip } from '@duru/core/trip/trip';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryKey } from '../../api/queries';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useServices } from '../../lib/services';
import StopAdviceCard from './StopAdviceCard';

interface TicketAdviceListProps {
  trip: Trip;
}

function useTicketAdvice({ id, version }: Trip, ridesPerDay: number) {
  const { api, tripSync } = useServices();
  const request = { params: { id }, query: { ridesPerDay } };
  return useQuery({
    queryKey: [...getQueryKey(getTicketAdvice, request), version],
    queryFn: async ({ signal }) => {
      await tripSync.pushTrip(id);
      return api.call(getTicketAdvice, request, signal);
    },
    placeholderData: keepPreviousData,
  });
}

export default function TicketAdviceList({ trip }: TicketAdviceListProps) {
  const { t } = useTranslation(['transit', 'common']);
  const { formatDateWithYear, getCityName } = useLocale();
  const [ridesPerDay, setRidesPerDay] = useState<number>(TYPICAL_RIDES_PER_DAY.default);
  const query = useTicketAdvice(trip, ridesPerDay);
  const citiesWithoutFares = [...new Set(trip.stops.map(stop => stop.cityId))]
    .filter(cityId => !query.data?.stops.some(advice => advice.cityId === cityId))
    .map(getCityName);

  return (
    <QueryView query={query}>
      {({ stops, ratesDate }) => (
        <Column>
          {stops.some(advice => advice.typicalDayCount > 0) && (
            <Row>
              <Column gap="none" grows>
                <Text variant="strong">{t('advice.ridesPerDay')}</Text>
                <Text variant="caption">{t('advice.ridesPerDayHint')}</Text>
              </Column>
              <Stepper
                label={t('advice.ridesPerDay')}
                value={ridesPerDay}
                min={TYPICAL_RIDES_PER_DAY.min}
                max={TYPICAL_RIDES_PER_DAY.max}
                onChange={setRidesPerDay}
              />
            </Row>
          )}
          {stops.map(advice => (
            <StopAdviceCard key={advice.stopId} advice={advice} />
          ))}
          {citiesWithoutFares.length > 0 && (
            <Notice message={t('advice.noFares', { cities: citiesWithoutFares.join(', ') })} />
          )}
          {stops.length > 0 && (
            <Text variant="caption">
              {t('advice.footnote', {
                party: t('common:travellers', { count: trip.travellers }),
                date: formatDateWithYear(ratesDate),
              })}
              {!trip.startDate && ` ${t('advice.needsDates')}`}
            </Text>
          )}
        </Column>
      )}
    </QueryView>
  );
}

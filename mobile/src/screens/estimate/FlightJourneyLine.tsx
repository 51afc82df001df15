import type { FlightJourney } from '@duru/core/estimate/options';
import { countDaysBetween } from '@duru/core/time/dates';
import { getLocalDate, getLocalTime } from '@duru/core/time/zoned-time';
import { useTranslation } from 'react-i18next';

import Column from '../../components/Column';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface FlightJourneyLineProps {
  journey: FlightJourney;
  fromCode: string;
  toCode: string;
}

export default function FlightJourneyLine({ journey, fromCode, toCode }: FlightJourneyLineProps) {
  const { t } = useTranslation('estimate');
  const { formatDateWithWeekday, formatDuration, getName } = useLocale();
  const { departAt, arriveAt, durationMin, hub } = journey;
  const dayOffset = countDaysBetween(getLocalDate(departAt), getLocalDate(arriveAt));
  return (
    <Column gap="none">
      <Text variant="strong">
        {fromCode} {getLocalTime(departAt)} → {toCode} {getLocalTime(arriveAt)}
        {dayOffset > 0 && <Text variant="label"> +{dayOffset}</Text>}
      </Text>
      <Text variant="caption">
        {[
          formatDateWithWeekday(getLocalDate(departAt)),
          formatDuration(durationMin),
          hub ? t('flight.via', { hub: getName(hub) }) : t('flight.nonStop'),
        ].join(' · ')}
      </Text>
    </Column>
  );
}

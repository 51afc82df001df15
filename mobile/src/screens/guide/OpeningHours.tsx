import {
  ALWAYS_OPEN_HOURS,
  parseOpeningHours,
  TEMPORARILY_CLOSED_HOURS,
} from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import { formatOpeningInterval, formatWeekdayIndex } from '@duru/core/format/opening-hours';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface WeeklyHoursProps {
  hours: string;
}

function WeeklyHours({ hours }: WeeklyHoursProps) {
  const { t } = useTranslation('guide');
  const locale = useLocale();

  if (hours === ALWAYS_OPEN_HOURS) {
    return <Text variant="strong">{t('alwaysOpen')}</Text>;
  }
  if (hours === TEMPORARILY_CLOSED_HOURS) {
    return (
      <Text variant="strong" color="warning">
        {t('temporarilyClosed')}
      </Text>
    );
  }
  return parseOpeningHours(hours).map((intervals, weekdayIndex) => (
    <Row key={weekdayIndex} accessible testID="weekday-hours">
      <Text variant="strong" grows>
        {formatWeekdayIndex(weekdayIndex, locale)}
      </Text>
      <Text color={intervals.length > 0 ? 'body' : 'warning'}>
        {intervals.map(interval => formatOpeningInterval(interval, locale.language)).join('\n') ||
          t('closed')}
      </Text>
    </Row>
  ));
}

interface OpeningHoursProps {
  place: Place;
}

export default function OpeningHours({ place: { hours, openMonths } }: OpeningHoursProps) {
  const { t } = useTranslation('guide');
  const locale = useLocale();

  return (
    <Card>
      <Text variant="label" role="heading">
        {t('hours')}
      </Text>
      {openMonths && (
        <Text variant="strong" color="warning">
          {t('openMonths', {
            first: locale.formatMonth(openMonths[0]),
            last: locale.formatMonth(openMonths[1]),
          })}
        </Text>
      )}
      {hours ? <WeeklyHours hours={hours} /> : <Text>{t('noHours')}</Text>}
    </Card>
  );
}

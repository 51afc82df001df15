import { TEMPORARILY_CLOSED_HOURS } from '@duru/core/catalogue/opening-hours';
import type { Place } from '@duru/core/catalogue/place';
import { formatClosingDays } from '@duru/core/format/opening-hours';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/use-locale';

interface PlaceBadgesProps {
  place: Place;
  /** The trip's first item for this place, if it has one. */
  plannedItem: ScheduleItem | undefined;
}

export default function PlaceBadges({ place, plannedItem }: PlaceBadgesProps) {
  const { t } = useTranslation('guide');
  const closingDays = formatClosingDays(place, useLocale());
  if (!plannedItem && !place.bookAhead && !closingDays) {
    return null;
  }
  return (
    <Row gap="xs" wraps>
      {plannedItem && (
        <Badge
          tone="success"
          icon="checkmark"
          label={
            plannedItem.day ? t('plannedOnDay', { day: plannedItem.day }) : t('plannedWithoutDay')
          }
        />
      )}
      {place.bookAhead && <Badge label={t(`bookAhead.${place.bookAhead}`)} />}
      {closingDays ? (
        <Badge
          tone="neutral"
          label={
            place.hours === TEMPORARILY_CLOSED_HOURS
              ? t('temporarilyClosed')
              : t('closedOn', { weekdays: closingDays })
          }
        />
      ) : null}
    </Row>
  );
}

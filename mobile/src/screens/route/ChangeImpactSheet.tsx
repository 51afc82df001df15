import type { ChangeImpact, DatedItem } from '@duru/core/edits/change-impact';
import { getLocalDate } from '@duru/core/time/zoned-time';
import type { Booking } from '@duru/core/trip/booking';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import ImpactGroup from './ImpactGroup';

export interface ChangeImpactSheetProps {
  impact: ChangeImpact;
  onConfirm: () => void;
  onCancel: () => void;
}

export default function ChangeImpactSheet({ impact, onConfirm, onCancel }: ChangeImpactSheetProps) {
  const { t } = useTranslation(['route', 'common']);
  const { language, formatDate, formatDateRange } = useLocale();
  const formatItemDay = ({ date, day }: DatedItem) =>
    date ? formatDate(date) : t('common:dayNumber', { day });
  const formatBookingDates = ({ startAt, endAt }: Booking) => {
    const startDate = getLocalDate(startAt);
    const endDate = getLocalDate(endAt ?? startAt);
    return startDate === endDate ? formatDate(startDate) : formatDateRange(startDate, endDate);
  };

  return (
    <Sheet
      title={t('impact.title')}
      onClose={onCancel}
      footer={
        <>
          <Button label={t('impact.confirm')} onPress={onConfirm} />
          <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
        </>
      }>
      <Text>{t('impact.message')}</Text>
      <ImpactGroup
        kind="flaggedBookings"
        entries={impact.flaggedBookings}
        getTitle={booking => booking.title}
        getDetail={formatBookingDates}
      />
      <ImpactGroup
        kind="unscheduledItems"
        entries={impact.unscheduledItems}
        getTitle={item => getItemTitle(item, language)}
        getDetail={formatItemDay}
      />
      <ImpactGroup
        kind="movedBookings"
        entries={impact.movedBookings}
        getTitle={({ after }) => after.title}
        getDetail={({ before, after }) => {
          const dates = `${formatBookingDates(before)} → ${formatBookingDates(after)}`;
          return after.needsReview ? t('impact.datesToCheck', { dates }) : dates;
        }}
      />
      <ImpactGroup
        kind="movedItems"
        entries={impact.movedItems}
        getTitle={({ after }) => getItemTitle(after, language)}
        getDetail={({ before, after }) => `${formatItemDay(before)} → ${formatItemDay(after)}`}
      />
    </Sheet>
  );
}

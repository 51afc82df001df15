import type { TripDay } from '@duru/core/trip/days';
import { useTranslation } from 'react-i18next';

import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { describeDayCities } from '../days/describe-day';

interface DayPagerProps {
  tripDay: TripDay;
  dayCount: number;
  isToday: boolean;
  onDayChange: (day: number) => void;
}

export default function DayPager({ tripDay, dayCount, isToday, onDayChange }: DayPagerProps) {
  const { t } = useTranslation(['today', 'common']);
  const locale = useLocale();
  const { day, date } = tripDay;
  const details = [
    isToday && t('common:tab.Today'),
    t('common:dayNumber', { day }),
    date && locale.formatDateWithWeekday(date),
  ];
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('previousDay')}
        disabled={day === 1}
        onPress={() => onDayChange(day - 1)}
      />
      <Column gap="none" grows aria-live="polite">
        <Text variant="subtitle" role="heading" isCentered>
          {describeDayCities(tripDay, locale)}
        </Text>
        <Text variant={isToday ? 'strong' : 'body'} color={isToday ? 'accent' : 'body'} isCentered>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={t('nextDay')}
        disabled={day === dayCount}
        onPress={() => onDayChange(day + 1)}
      />
    </Row>
  );
}

import { describeDeparture, listFewestLeaveDepartures } from '@duru/core/estimate/departure-dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Section from '../../components/Section';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface FewestDaysOffProps {
  startDate: string;
  nights: number;
  today: string;
  onSelect: (startDate: string) => void;
}

/** The departures in the season of `startDate` that use the least annual leave. */
export default function FewestDaysOff({ startDate, nights, today, onSelect }: FewestDaysOffProps) {
  const { t } = useTranslation('estimate');
  const { formatDateWithWeekday, getName } = useLocale();
  const departures = useMemo(
    () => listFewestLeaveDepartures(startDate, nights, today),
    [nights, startDate, today],
  );
  const currentLeaveDays = describeDeparture(startDate, nights).leaveDays;

  if (departures.length === 0) {
    return null;
  }
  return (
    <Section title={t('daysOff.title')}>
      {departures.map(departure => (
        <Card
          key={departure.startDate}
          isSelected={departure.startDate === startDate}
          onPress={() => onSelect(departure.startDate)}>
          <SplitRow
            trailing={
              <Badge
                tone={departure.leaveDays < currentLeaveDays ? 'success' : 'neutral'}
                label={t('daysOff.leaveDays', { count: departure.leaveDays })}
              />
            }>
            <Text variant="strong">
              {formatDateWithWeekday(departure.startDate)} –{' '}
              {formatDateWithWeekday(departure.homeDate)}
            </Text>
            <Text variant="caption">
              {departure.holidays.map(getName).join(' · ') || t('daysOff.weekendsOnly')}
            </Text>
          </SplitRow>
        </Card>
      ))}
      <Text variant="caption">{t('daysOff.current', { count: currentLeaveDays })}</Text>
    </Section>
  );
}

import type { TripDay } from '@duru/core/trip/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { useLocale } from '../../i18n/use-locale';
import type { Tone } from '../../theme/tokens';
import { describeDay } from './describe-day';

interface DayChoicesProps {
  days: readonly TripDay[];
  /** The days spent in this city are offered first, and the others on request. */
  cityId: string | undefined;
  getTitle: (tripDay: TripDay) => string;
  getBadge?: (tripDay: TripDay) => { label: string; tone: Tone } | undefined;
  onSelect: (tripDay: TripDay) => void;
}

export default function DayChoices({
  days,
  cityId,
  getTitle,
  getBadge,
  onSelect,
}: DayChoicesProps) {
  const { t } = useTranslation('days');
  const locale = useLocale();
  const cityDays = days.filter(day => day.segments.some(({ stop }) => stop.cityId === cityId));
  const otherDays = days.filter(day => !cityDays.includes(day));
  const [showsOtherDays, setShowsOtherDays] = useState(cityDays.length === 0);

  return (
    <Column gap="sm">
      {(showsOtherDays ? [...cityDays, ...otherDays] : cityDays).map(tripDay => {
        const badge = getBadge?.(tripDay);
        return (
          <ActionRow
            key={tripDay.day}
            icon="calendar-outline"
            title={getTitle(tripDay)}
            subtitle={describeDay(tripDay, locale)}
            badge={badge}
            onPress={() => onSelect(tripDay)}
          />
        );
      })}
      {!showsOtherDays && otherDays.length > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('showOtherDays')}
          onPress={() => setShowsOtherDays(true)}
        />
      )}
    </Column>
  );
}

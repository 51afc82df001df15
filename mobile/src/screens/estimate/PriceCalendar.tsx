import { getElement } from '@duru/core/collections';
import type { DateWay } from '@duru/core/estimate/cheaper-ways';
import { addDays, getWeekdayIndex, listDates } from '@duru/core/time/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Section from '../../components/Section';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';

const DAYS_PER_WEEK = 7;
/** Korean counts money in ten thousands, and English in thousands. */
const CELL_UNITS_KRW = { en: 1000, ko: 10_000 } as const;

interface PriceCalendarProps {
  /** Consecutive dates. */
  days: DateWay[];
  selectedDate: string;
  onSelect: (startDate: string) => void;
}

export default function PriceCalendar({ days, selectedDate, onSelect }: PriceCalendarProps) {
  const { t } = useTranslation('estimate');
  const { language, formatDateRange, formatDateWithWeekday, formatKrw, formatWeekday } =
    useLocale();
  const firstDate = days[0]?.startDate;
  if (!firstDate) {
    return null;
  }
  // Weeks start on Sunday, as Korean calendars do.
  const leadingDayCount = (getWeekdayIndex(firstDate) + 1) % DAYS_PER_WEEK;
  const firstWeek = listDates(addDays(firstDate, -leadingDayCount), DAYS_PER_WEEK);

  function renderDay({ startDate, savingKrw }: DateWay) {
    const isSelected = startDate === selectedDate;
    const isCheaper = savingKrw > 0;
    const sign = isCheaper ? '−' : '+';
    const unitCount = Math.round(Math.abs(savingKrw) / CELL_UNITS_KRW[language]);
    const differenceColor = isCheaper ? 'success' : 'secondary';
    return (
      <Touchable
        key={startDate}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDateWithWeekday(startDate)}, ${sign}${formatKrw(Math.abs(savingKrw))}`}
        style={[
          styles.cell,
          styles.day,
          isCheaper && styles.cheaper,
          isSelected && styles.selected,
        ]}
        onPress={() => onSelect(startDate)}>
        <Text variant="strong" color={isSelected ? 'onShell' : 'heading'}>
          {Number(startDate.slice(-2))}
        </Text>
        <Text
          variant="caption"
          color={isSelected ? 'onShell' : differenceColor}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          adjustsFontSizeToFit>
          {unitCount === 0 ? '0' : t('calendar.difference', { sign, unitCount })}
        </Text>
      </Touchable>
    );
  }

  return (
    <Section title={t('calendar.title')}>
      <Text variant="caption">
        {t('calendar.hint', { dates: formatDateRange(firstDate, getElement(days, -1).startDate) })}
      </Text>
      <View style={styles.grid}>
        {firstWeek.map(date => (
          <Text
            key={date}
            variant="label"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.cell}>
            {formatWeekday(date)}
          </Text>
        ))}
        {firstWeek.slice(0, leadingDayCount).map(date => (
          <View key={date} style={styles.cell} />
        ))}
        {days.map(renderDay)}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // On a small phone the grid extends into the sheet's padding, so that a cell is a full-size target.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * (sizes.touchTarget + 1),
  },
  cell: { width: '14.28%' },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  cheaper: { backgroundColor: colors.successTint },
  selected: { backgroundColor: colors.selected },
});

import type { DayRow } from '@duru/core/trip/day-rows';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListGap from '../../components/ListGap';
import Text from '../../components/Text';
import { BOOKING_ICONS } from '../bookings/booking-icons';
import BookingEntryCard from './BookingEntryCard';
import EntryCard from './EntryCard';
import HopRow from './HopRow';
import ItemCard from './ItemCard';
import TransferDivider from './TransferDivider';

interface DayRowViewProps {
  row: DayRow;
  /** Without it the row is read-only. */
  onPress?: (row: DayRow) => void;
  /** Shown beside a schedule item only. */
  itemControl?: ReactNode;
}

/** One entry of a day, under the hop that leads to it. Stack these with no gap. */
function DayRowView({ row, onPress, itemControl }: DayRowViewProps) {
  const { t } = useTranslation('days');
  const { entry, pinNumber, hop } = row;
  const cardProps = { pinNumber, onPress: onPress && (() => onPress(row)) };
  return (
    <View>
      {hop ? <HopRow hop={hop} /> : <ListGap />}
      {entry.kind === 'item' && (
        <ItemCard item={entry.item} trailing={itemControl} {...cardProps} />
      )}
      {entry.kind === 'booking' && <BookingEntryCard entry={entry} {...cardProps} />}
      {entry.kind === 'transfer' && <TransferDivider entry={entry} />}
      {entry.kind === 'lodging' && (
        <EntryCard icon={BOOKING_ICONS.lodging} {...cardProps}>
          <Text variant="label">{t(`lodging.${entry.edge}`)}</Text>
          <Text variant="strong">{entry.booking.title}</Text>
        </EntryCard>
      )}
    </View>
  );
}

/** Any edit rebuilds all of a day's rows, though it changes few of them. */
function arePropsEqual(previous: DayRowViewProps, next: DayRowViewProps): boolean {
  return (
    previous.onPress === next.onPress &&
    previous.itemControl === next.itemControl &&
    replaceEqualDeep(previous.row, next.row) === previous.row
  );
}

export default memo(DayRowView, arePropsEqual);

import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';
import type { ReactNode } from 'react';

import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import EntryCard from './EntryCard';

interface ItemCardProps {
  item: ScheduleItem;
  pinNumber?: number | null;
  onPress?: () => void;
  trailing?: ReactNode;
}

export default function ItemCard({ item, ...cardProps }: ItemCardProps) {
  const { language, formatDuration } = useLocale();
  const timing = [item.startTime, item.durationMin && formatDuration(item.durationMin)]
    .filter(Boolean)
    .join(' · ');
  return (
    <EntryCard icon={item.lat === null ? 'create-outline' : 'location'} {...cardProps}>
      {timing ? (
        <Text variant="label" color={item.startTime ? 'accent' : 'secondary'}>
          {timing}
        </Text>
      ) : null}
      <Text variant="heading">{getItemTitle(item, language)}</Text>
      {item.note ? <Text numberOfLines={3}>{item.note}</Text> : null}
    </EntryCard>
  );
}

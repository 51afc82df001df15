import type { Place } from '@duru/core/catalogue/place';
import type { ScheduleItem } from '@duru/core/trip/schedule-item';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import { getPlaceNote } from './place-facts';
import PlaceBadges from './PlaceBadges';

export interface PlaceActions {
  /** `cardFrame` is relative to the window. */
  onOpen: (place: Place, cardFrame: LayoutRectangle) => void;
  onLocate: (placeId: string) => void;
  onAdd: (place: Place) => void;
}

interface PlaceCardProps extends PlaceActions {
  place: Place;
  plannedItem: ScheduleItem | undefined;
  isSelected: boolean;
}

function PlaceCard({ place, plannedItem, isSelected, onOpen, onLocate, onAdd }: PlaceCardProps) {
  const { t } = useTranslation('guide');
  const locale = useLocale();
  const cardRef = useRef<View>(null);
  const name = locale.getName(place);
  const note = getPlaceNote(place, locale);
  const { admission } = place;
  const facts = [
    t(`kind.${place.kind}`),
    locale.formatDuration(place.durationMin),
    admission && (admission.amount > 0 ? locale.formatMoney(admission) : t('free')),
  ];
  function openDetail() {
    if (cardRef.current) {
      const { x, y, width, height } = cardRef.current.getBoundingClientRect();
      onOpen(place, { x, y, width, height });
    }
  }

  return (
    <View
      ref={cardRef}
      collapsable={false}
      testID={isSelected ? 'selected-place-card' : 'place-card'}>
      <Card isSelected={isSelected} style={styles.card}>
        <Touchable style={styles.summary} onPress={openDetail}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
          {note ? <Text numberOfLines={2}>{note}</Text> : null}
          <PlaceBadges place={place} plannedItem={plannedItem} />
        </Touchable>
        <IconButton
          icon="locate-outline"
          label={t('locatePlace', { name })}
          onPress={() => onLocate(place.id)}
        />
        <IconButton
          icon="add-circle"
          label={t('addPlace', { name })}
          onPress={() => onAdd(place)}
        />
      </Card>
    </View>
  );
}

export default memo(PlaceCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.none,
    paddingRight: spacing.xs,
  },
  summary: { flex: 1, gap: spacing.xs },
});

import { getCityIdOfPlace } from '@duru/core/catalogue/place';
import { buildDayRows } from '@duru/core/trip/day-rows';
import type { TripDay } from '@duru/core/trip/days';
import { createShiftEdit } from '@duru/core/trip/item-moves';
import { getItemTitle, type ScheduleItem } from '@duru/core/trip/schedule-item';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';
import { useEditTrip } from '../../store/trip-hooks';
import DayChoices from './DayChoices';
import { findItemStop } from './nearest-stop';
import { useMoveItem } from './use-move-item';

const SHIFTS = [
  { offset: -1, labelKey: 'moveUp', icon: 'arrow-up' },
  { offset: 1, labelKey: 'moveDown', icon: 'arrow-down' },
] as const;

interface ItemSheetProps {
  trip: Trip;
  days: readonly TripDay[];
  item: ScheduleItem;
  onClose: () => void;
}

/** Everything that can be done to an item, including each move that dragging offers. */
export default function ItemSheet({ trip, days, item, onClose }: ItemSheetProps) {
  const { t } = useTranslation(['days', 'common']);
  const navigation = useAppNavigation();
  const editTrip = useEditTrip(trip.id);
  const moveItem = useMoveItem(trip);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const title = getItemTitle(item, useLocale().language);
  const { id: itemId, tripId, placeId } = item;
  const tripDay = days.find(({ day }) => day === item.day);

  const closeAndRun = (action: () => unknown) => {
    onClose();
    action();
  };

  if (isChoosingDay) {
    return (
      <Sheet title={t('moveToDay')} onClose={onClose}>
        <DayChoices
          days={days.filter(day => day !== tripDay)}
          cityId={findItemStop(trip.stops, item)?.cityId}
          getTitle={({ day }) => t('common:dayNumber', { day })}
          onSelect={day => closeAndRun(() => moveItem(item, day))}
        />
        {tripDay && (
          <ActionRow
            icon="file-tray-outline"
            title={t('unscheduled')}
            onPress={() => closeAndRun(() => moveItem(item, null))}
          />
        )}
      </Sheet>
    );
  }

  const openGuide = (id: string) =>
    navigation.navigate('CityGuide', { cityId: getCityIdOfPlace(id), placeId: id, tripId });
  const openForm = () => navigation.navigate('EditItem', { tripId, itemId });
  const removeItem = () =>
    editTrip([{ type: 'removeScheduleItem', itemId }], t('removed', { title }));

  return (
    <Sheet title={title} onClose={onClose}>
      {item.note ? <Text selectable>{item.note}</Text> : null}
      <Column gap="sm">
        {tripDay && (
          <Row>
            {SHIFTS.map(({ offset, labelKey, icon }) => {
              const edit = createShiftEdit(tripDay, buildDayRows(trip, tripDay), itemId, offset);
              return (
                <Button
                  key={labelKey}
                  variant="secondary"
                  isCompact
                  icon={icon}
                  label={t(labelKey)}
                  disabled={!edit}
                  style={styles.shiftButton}
                  onPress={() => edit && closeAndRun(() => editTrip([edit]))}
                />
              );
            })}
          </Row>
        )}
        <ActionRow
          icon="create-outline"
          title={t('editItem')}
          onPress={() => closeAndRun(openForm)}
        />
        <ActionRow
          icon="calendar-outline"
          title={t('moveToDay')}
          onPress={() => setIsChoosingDay(true)}
        />
        {placeId && (
          <ActionRow
            icon="book-outline"
            title={t('seeInGuide')}
            onPress={() => closeAndRun(() => openGuide(placeId))}
          />
        )}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common:remove')}
          onPress={() => closeAndRun(removeItem)}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shiftButton: { flex: 1 },
});

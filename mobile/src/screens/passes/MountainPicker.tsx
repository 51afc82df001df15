import type { MountainRailwayOption } from '@duru/core/api/passes';
import type { Trip } from '@duru/core/trip/trip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import Sheet from '../../components/Sheet';
import { useLocale } from '../../i18n/use-locale';
import { useEditTrip } from '../../store/trip-hooks';

interface MountainPickerProps {
  trip: Trip;
  railways: readonly MountainRailwayOption[];
}

export default function MountainPicker({ trip, railways }: MountainPickerProps) {
  const { t } = useTranslation(['passes', 'common']);
  const { formatMoney, getName } = useLocale();
  const editTrip = useEditTrip(trip.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const selectedRailways = railways.filter(({ id }) => trip.mountainRailwayIds.includes(id));
  const selectRailway = (railwayId: string, isSelected: boolean) => {
    const otherIds = trip.mountainRailwayIds.filter(id => id !== railwayId);
    const mountainRailwayIds = isSelected ? [...otherIds, railwayId] : otherIds;
    editTrip([{ type: 'updateTrip', changes: { mountainRailwayIds } }]);
  };

  return (
    <>
      <ActionRow
        icon="snow-outline"
        title={t('mountains')}
        subtitle={selectedRailways.map(getName).join(', ') || t('mountainsHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('mountains')}
          onClose={closeSheet}
          footer={<Button label={t('common:done')} onPress={closeSheet} />}>
          {railways.map(railway => (
            <CheckRow
              key={railway.id}
              label={getName(railway)}
              hint={t('returnFare', { fare: formatMoney(railway.fare) })}
              isChecked={selectedRailways.includes(railway)}
              onChange={isSelected => selectRailway(railway.id, isSelected)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

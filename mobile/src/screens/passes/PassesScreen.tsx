import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PackGate from '../../components/PackGate';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import CityTicketAdvice from '../transit/CityTicketAdvice';
import RailPasses from './RailPasses';

const TABS = ['rail', 'city'] as const;

export default function PassesScreen({ route }: ScreenProps<'Passes'>) {
  const { t } = useTranslation('passes');
  const [tab, setTab] = useState<(typeof TABS)[number]>('rail');
  return (
    <TripGate tripId={route.params.tripId}>
      {trip => (
        <Screen title={t('title')}>
          <SegmentedControl
            values={TABS}
            selectedValue={tab}
            getLabel={name => t(`tab.${name}`)}
            onChange={setTab}
          />
          {tab === 'rail' ? (
            <PackGate requiredKind="self" title={t('locked')} message={t('lockedHint')}>
              <RailPasses trip={trip} />
            </PackGate>
          ) : (
            <CityTicketAdvice trip={trip} />
          )}
        </Screen>
      )}
    </TripGate>
  );
}

import type { Trip } from '@duru/core/trip/trip';
import { memo, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import Column from '../../components/Column';
import Page from '../../components/pages/Page';
import SegmentedControl from '../../components/SegmentedControl';
import { TRIP_PANEL_NAMES } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import BookingsPanel from '../bookings/BookingsPanel';
import DaysPanel from '../days/DaysPanel';
import EstimatePanel from '../estimate/EstimatePanel';
import RoutePanel from '../route/RoutePanel';
import SyncNotices from '../sync/SyncNotices';
import { TripViewContext } from './trip-view-state';

interface TripPanelsProps {
  trip: Trip;
  onShowMap: () => void;
}

function TripPanels({ trip, onShowMap }: TripPanelsProps) {
  const { t } = useTranslation('trip');
  const viewState = use(TripViewContext);
  const selectedPanel = useStore(viewState, state => state.panel);
  const panels = useMemo(
    () => ({
      route: <RoutePanel trip={trip} />,
      estimate: <EstimatePanel trip={trip} onShowMap={onShowMap} />,
      bookings: <BookingsPanel trip={trip} />,
      days: <DaysPanel trip={trip} />,
    }),
    [onShowMap, trip],
  );

  return (
    <>
      <Column gap="sm" style={styles.panelSwitch}>
        <SegmentedControl
          values={TRIP_PANEL_NAMES}
          selectedValue={selectedPanel}
          getLabel={panel => t(`panel.${panel}`)}
          onChange={panel => viewState.setState({ panel })}
        />
        <SyncNotices tripId={trip.id} />
      </Column>
      <Column grows>
        {TRIP_PANEL_NAMES.map(panel => (
          <Page key={panel} isActive={panel === selectedPanel}>
            {panels[panel]}
          </Page>
        ))}
      </Column>
    </>
  );
}

export default memo(TripPanels);

const styles = StyleSheet.create({
  panelSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import type { Trip } from '@duru/core/trip/trip';
import { createContext, use, useLayoutEffect } from 'react';

import type { DrawerPosition } from '../../components/drawer/Drawer';
import type { MapContent } from '../../components/map/map-types';

/** The props of the Route, Estimate, Bookings and Days panels. */
export interface TripPanelProps {
  trip: Trip;
  /** The selected day number. It is kept while other panels are shown. */
  day: number;
  onDayChange: (day: number) => void;
  snapDrawerTo: (position: DrawerPosition) => void;
}

export const SetMapContentContext = createContext<((content: MapContent | null) => void) | null>(
  null,
);

/** Shows `content`, which must be memoised, on the trip's map instead of the route. */
export function usePanelMapContent(content: MapContent | null): void {
  const setMapContent = use(SetMapContentContext);
  useLayoutEffect(() => {
    setMapContent?.(content);
    return () => setMapContent?.(null);
  }, [content, setMapContent]);
}

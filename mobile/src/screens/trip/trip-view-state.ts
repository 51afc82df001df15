import { createContext, use, useEffect } from 'react';
import { createStore } from 'zustand';

import type { MapContent } from '../../components/map/map-types';
import { runAfterPaint } from '../../lib/run-after-paint';
import type { RootParams, TripPanelName } from '../../navigation/routes';

interface TripViewState {
  panel: TripPanelName;
  day: number;
  /** What each panel shows on the map instead of the route. */
  mapContents: Partial<Record<TripPanelName, MapContent | null>>;
}

/** Not kept in the route's params, because changing those renders every navigator again. */
export function createTripViewState({ panel = 'route', day = 1 }: Partial<RootParams['Trip']>) {
  return createStore<TripViewState>(() => ({ panel, day, mapContents: {} }));
}

export const TripViewContext = createContext(createTripViewState({}));

/** Shows `content`, which must be memoised, on the trip's map while `panel` is selected. */
export function usePanelMapContent(panel: TripPanelName, content: MapContent | null): void {
  const viewState = use(TripViewContext);
  useEffect(
    () =>
      runAfterPaint(() =>
        viewState.setState(({ mapContents }) => ({
          mapContents: { ...mapContents, [panel]: content },
        })),
      ),
    [content, panel, viewState],
  );
}

import { getChosenLodging, listLodgingOptions } from '@duru/core/estimate/choices';
import type { Estimate } from '@duru/core/estimate/estimate';
import type { LodgingOption } from '@duru/core/estimate/options';
import { useMemo } from 'react';

import type { MapContent, MapMarker } from '../../components/map/map-types';
import { useLocale } from '../../i18n/use-locale';
import { usePanelMapContent } from '../trip/trip-view-state';
import { useChooseOptions } from './estimate-queries';

function createMarker(id: string, label: string, { lat, lon }: LodgingOption): MapMarker {
  return { id, kind: 'lodging', label, lat, lon };
}

/** Shows the focused stop's three lodgings, or else each stop's chosen one along the route. */
export function useLodgingMap(
  estimate: Estimate,
  focusedStopId: string | null,
  onFocusStop: (stopId: string) => void,
): void {
  const { getCityName } = useLocale();
  const chooseOptions = useChooseOptions(estimate);

  const content = useMemo((): MapContent => {
    const { stops } = estimate;
    const stop = stops.length === 1 ? stops[0] : stops.find(({ id }) => id === focusedStopId);
    if (stop) {
      const markers = listLodgingOptions(estimate, stop.id).map((lodging, index) => ({
        ...createMarker(String(index), lodging.name, lodging),
        isSelected: lodging === getChosenLodging(estimate, stop.id),
      }));
      const onMarkerPress = (index: string) =>
        chooseOptions({ lodgingIndexes: { [stop.id]: Number(index) } });
      return { markers, focus: markers, cityId: stop.cityId, onMarkerPress };
    }
    const markers = stops.flatMap(({ id, cityId }) => {
      const lodging = getChosenLodging(estimate, id);
      return lodging ? createMarker(id, getCityName(cityId), lodging) : [];
    });
    return {
      markers,
      lines: [{ id: 'route', kind: 'route', points: markers }],
      focus: markers,
      onMarkerPress: onFocusStop,
    };
  }, [chooseOptions, estimate, focusedStopId, getCityName, onFocusStop]);

  usePanelMapContent('estimate', content.markers.length > 0 ? content : null);
}

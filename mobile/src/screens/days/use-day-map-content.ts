import { createDayContent } from '@duru/core/map/day-content';
import type { DayRow } from '@duru/core/trip/day-rows';
import { useMemo } from 'react';

import type { MapContent } from '../../components/map/map-types';
import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { useOpenHopPath } from '../transit/open-hop-store';

/** A day's numbered pins, lodging and hops. `onRowPress` must be memoised. */
export function useDayMapContent(
  rows: readonly DayRow[],
  stopCityId: string,
  onRowPress?: (row: DayRow) => void,
): MapContent {
  const { language } = useLocale();
  const openHopPath = useOpenHopPath(rows);
  return useMemo(() => {
    const { focus, ...content } = createDayContent(rows, stopCityId, language);
    return {
      ...content,
      focus: openHopPath ?? (focus.length > 0 ? focus : [getCity(stopCityId)]),
      canLocateUser: true,
      onMarkerPress: markerId => {
        const row = rows.find(({ key }) => key === markerId);
        if (row) {
          onRowPress?.(row);
        }
      },
    };
  }, [language, onRowPress, openHopPath, rows, stopCityId]);
}

import { listAnnotations } from '@duru/core/map/annotations';
import { getLayoutZoom, type Camera } from '@duru/core/map/camera';
import type { CityBackdrop } from '@duru/core/map/map-content';
import { layOutSymbols, replacePins, type SymbolLayout } from '@duru/core/map/symbol-layout';
import { useMemo } from 'react';

import { useLocale } from '../../../i18n/use-locale';
import { useValueAfterPaint } from '../../../lib/use-value-after-paint';
import type { MapRendererProps } from '../map-types';

/** Changed pins show at once. Hundreds of other markers make room for them in a later render. */
export function useSymbolLayout(
  { markers, lines, focus }: Pick<MapRendererProps, 'markers' | 'lines' | 'focus'>,
  camera: Camera,
  backdrop: CityBackdrop | undefined,
): SymbolLayout {
  const { language } = useLocale();
  const deferredMarkers = useValueAfterPaint(markers);
  const deferredLines = useValueAfterPaint(lines);
  const deferredFocus = useValueAfterPaint(focus);
  const layoutZoom = getLayoutZoom(camera);
  const deferredLayout = useMemo(
    () =>
      layOutSymbols(deferredMarkers, layoutZoom, {
        lines: deferredLines,
        focus: deferredFocus,
        annotations: listAnnotations(camera.zoom, language, backdrop),
      }),
    [backdrop, camera.zoom, deferredFocus, deferredLines, deferredMarkers, language, layoutZoom],
  );
  return useMemo(
    () =>
      markers === deferredMarkers
        ? deferredLayout
        : replacePins(deferredLayout, markers, layoutZoom, { lines, focus }),
    [deferredLayout, deferredMarkers, focus, layoutZoom, lines, markers],
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { createLazyComponent } from '../../lib/lazy-component';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import type { MapContent } from './map-types';
import type { MapInsets } from './viewport';

const MapView = createLazyComponent(() => import('./MapView'));

interface DeferredMapProps {
  content: MapContent;
  insets: MapInsets;
  /** Only its first drawing is deferred. */
  isPrimary?: boolean;
}

/** A map is slow to draw, so it follows the rest of its screen. A preloaded screen has none. */
export default function DeferredMap({ content, insets, isPrimary }: DeferredMapProps) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  const paintedContent = useValueAfterPaint(wasFocused ? content : null, null);
  return paintedContent && <MapView {...(isPrimary ? content : paintedContent)} insets={insets} />;
}

import { useEffect, useState } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

const FIRST_PAINT_TIMEOUT_MS = 500;

/** Google Maps repaints a custom marker on every frame until it is told that the view is final. */
export default function StillMarker(props: MapMarkerProps) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsPainted(true), FIRST_PAINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker tracksViewChanges={!isPainted} stopPropagation {...props} />;
}

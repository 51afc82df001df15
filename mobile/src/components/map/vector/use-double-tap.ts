import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 260;

/**
 * Tells single taps from double ones. A double-tap gesture would delay every tap, whereas
 * this lets taps on markers bypass it.
 */
export function useDoubleTap() {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  return function registerTap(onSingleTap: () => void, onDoubleTap: () => void) {
    if (timer.current === undefined) {
      timer.current = setTimeout(() => {
        timer.current = undefined;
        onSingleTap();
      }, DOUBLE_TAP_INTERVAL_MS);
    } else {
      clearTimeout(timer.current);
      timer.current = undefined;
      onDoubleTap();
    }
  };
}

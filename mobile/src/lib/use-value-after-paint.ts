import { startTransition, useEffect, useState } from 'react';

import { runAfterPaint } from './run-after-paint';

/** A new screen takes a few frames to position its drawer. */
const MOUNT_FRAME_COUNT = 6;

/**
 * Follows `value`, which must be memoised, once the screen has been painted. It keeps slow,
 * secondary content out of a tap's frame, which `useDeferredValue` alone does not guarantee.
 * Do not derive a FlashList's `data` from it: FlashList throws when that changes in a transition.
 */
export function useValueAfterPaint<Value>(value: Value, initialValue: Value = value): Value {
  const [painted, setPainted] = useState({
    value: initialValue,
    isInitial: initialValue !== value,
  });
  useEffect(() => {
    if (painted.value !== value) {
      return runAfterPaint(
        () => startTransition(() => setPainted({ value, isInitial: false })),
        painted.isInitial ? MOUNT_FRAME_COUNT : 1,
      );
    }
  }, [painted, value]);
  return painted.value;
}

import { startTransition, useEffect, useState } from 'react';

const UPDATE_FRAME_COUNT = 2;
/** A new screen takes several frames to measure and position its drawer and lists. */
const MOUNT_FRAME_COUNT = 8;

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
    if (painted.value === value) {
      return;
    }
    let remainingFrameCount = painted.isInitial ? MOUNT_FRAME_COUNT : UPDATE_FRAME_COUNT;
    let requestId = requestAnimationFrame(function countFrame() {
      remainingFrameCount -= 1;
      if (remainingFrameCount > 0) {
        requestId = requestAnimationFrame(countFrame);
      } else {
        startTransition(() => setPainted({ value, isInitial: false }));
      }
    });
    return () => cancelAnimationFrame(requestId);
  }, [painted, value]);

  return painted.value;
}

import { getElement } from '@duru/core/collections';
import type { Flight } from '@duru/core/map/flight';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DWELL_DURATION_MS = 1800;

export type Playback = ReturnType<typeof usePlayback>;

/**
 * Steps through `flights` on a timer, since a native map doesn't report the end of a move.
 * With reduced motion it starts paused.
 */
export function usePlayback(flights: readonly Flight[]) {
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState({ index: 0, isPlaying: !isMotionReduced });
  const lastIndex = flights.length - 1;
  // A companion may remove items while the preview is open.
  const index = Math.min(state.index, lastIndex);
  const { isPlaying } = state;
  const { durationMs } = getElement(flights, index);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setTimeout(
      () => setState({ index: Math.min(index + 1, lastIndex), isPlaying: index < lastIndex }),
      durationMs + DWELL_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [durationMs, index, isPlaying, lastIndex]);

  return {
    index,
    isPlaying,
    isAtEnd: index === lastIndex,
    /** From the last item, it starts again. */
    play: () => setState({ index: index === lastIndex ? 0 : index, isPlaying: true }),
    stepTo: (nextIndex: number) => setState({ index: nextIndex, isPlaying: false }),
  };
}

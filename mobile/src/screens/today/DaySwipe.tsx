import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import Column from '../../components/Column';
import { memoExceptChildren } from '../../components/memo-except-children';

/** No more than the drawer's own slop, or the drawer would claim a sideways drag first. */
const TOUCH_SLOP = 8;
const MIN_SWIPE_DISTANCE = 50;

interface DaySwipeProps {
  /** `step` is 1 for the next day and -1 for the previous one. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

function DaySwipe({ onSwipe, children }: DaySwipeProps) {
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Column gap="md" collapsable={false}>
        {children}
      </Column>
    </GestureDetector>
  );
}

export default memoExceptChildren(DaySwipe);

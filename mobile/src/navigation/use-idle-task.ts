import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { scheduleIdleTask } from '../lib/idle-tasks';

/** Runs `task`, which must be memoised, when it changes or the screen gains focus, once idle. */
export function useIdleTask(task: (() => void) | null): void {
  useFocusEffect(useCallback(() => (task ? scheduleIdleTask(task) : undefined), [task]));
}

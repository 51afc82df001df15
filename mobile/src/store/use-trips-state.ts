import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { scheduleIdleTask } from '../lib/idle-tasks';
import { useServices } from '../lib/services';
import type { TripsState } from './trip-store';

/** A screen that is out of view follows the store in idle time, so that it slows no edit. */
export function useTripsState<Selection>(select: (state: TripsState) => Selection): Selection {
  const { state } = useServices().tripStore;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = state.subscribe(() =>
        navigation.isFocused() ? onChange() : scheduleIdleTask(onChange),
      );
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, state],
  );
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

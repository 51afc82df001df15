import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useState } from 'react';

import { useIdleTask } from './use-idle-task';

/** Mounts the tabs one by one in idle time, so that switching to one renders nothing. */
export function usePreloadedTabs(navigation: BottomTabBarProps['navigation']): void {
  const [remainingNames, setRemainingNames] = useState(() => navigation.getState().routeNames);
  useIdleTask(
    useCallback(() => {
      const [name, ...laterNames] = remainingNames;
      if (name) {
        navigation.preload(name);
        setRemainingNames(laterNames);
      }
    }, [navigation, remainingNames]),
  );
}

import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';

import { scheduleIdleTask } from './idle-tasks';

const loaders: (() => Promise<void>)[] = [];

/**
 * A component whose modules are not evaluated at start-up. Unlike `React.lazy`, it renders at once
 * when they have been preloaded, instead of suspending on its first render.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const state = createStore<{ Component?: ComponentType<Props> }>(() => ({}));
  async function loadComponent() {
    if (!state.getState().Component) {
      state.setState({ Component: (await importComponent()).default });
    }
  }
  loaders.push(loadComponent);

  return function LazyComponent(props) {
    const Component = useStore(state, loaded => loaded.Component);
    useEffect(() => void loadComponent(), []);
    return Component ? <Component {...props} /> : null;
  };
}

/** Evaluates the lazy components in the background, one a task, so that no tap waits for long. */
export function usePreloadedModules(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function preloadFrom(index: number) {
      void loaders[index]?.().then(() => {
        timer = setTimeout(() => preloadFrom(index + 1));
      });
    }
    const cancelTask = scheduleIdleTask(() => preloadFrom(0));
    return () => {
      cancelTask();
      clearTimeout(timer);
    };
  }, []);
}

import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';

/** The first screen has settled by then. */
const PRELOAD_DELAY_MS = 1000;

const screenLoaders: (() => Promise<void>)[] = [];

/**
 * A screen whose modules are not evaluated at start-up. Unlike `React.lazy`, it renders at once
 * when preloaded, instead of suspending on its first render.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const state = createStore<{ Screen?: ComponentType<Props> }>(() => ({}));
  const loadScreen = async () => state.setState({ Screen: (await importScreen()).default });
  screenLoaders.push(loadScreen);

  return function LazyScreen(props) {
    const Screen = useStore(state, loaded => loaded.Screen);
    useEffect(() => void loadScreen(), []);
    return Screen ? <Screen {...props} /> : null;
  };
}

/** Evaluates the lazy screens in the background, one a task, so that no tap waits for long. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    let timer = setTimeout(() => preloadFrom(0), PRELOAD_DELAY_MS);
    function preloadFrom(index: number) {
      void screenLoaders[index]?.().then(() => {
        timer = setTimeout(() => preloadFrom(index + 1));
      });
    }
    return () => clearTimeout(timer);
  }, []);
}

import { createContext, use, useEffect, type EffectCallback } from 'react';
import { createStore, useStore } from 'zustand';

export function createPageState(isActive: boolean) {
  return createStore(() => ({ isActive }));
}

/** It holds a store, so that switching pages renders none of their content. */
export const PageContext = createContext(createPageState(true));

export function useIsPageActive(): boolean {
  return useStore(use(PageContext), state => state.isActive);
}

/** Runs `effect`, which must be memoised, for as long as the enclosing `Page` is active. */
export function useActivePageEffect(effect: EffectCallback): void {
  const pageState = use(PageContext);
  useEffect(() => {
    let cleanUp: ReturnType<EffectCallback>;
    const followPage = ({ isActive }: { isActive: boolean }) => {
      cleanUp?.();
      cleanUp = isActive ? effect() : undefined;
    };
    followPage(pageState.getState());
    const unsubscribe = pageState.subscribe(followPage);
    return () => {
      unsubscribe();
      cleanUp?.();
    };
  }, [effect, pageState]);
}

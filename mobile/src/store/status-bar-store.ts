import { create } from 'zustand';

interface StatusBarEntry {
  style: 'light' | 'dark';
}

const useStatusBarStore = create<{ entries: StatusBarEntry[] }>(() => ({ entries: [] }));

/** The newest entry applies. Returns a function that removes `entry`. */
export function pushStatusBarEntry(entry: StatusBarEntry): () => void {
  const { setState } = useStatusBarStore;
  setState(({ entries }) => ({ entries: [entry, ...entries] }));
  return () => setState(({ entries }) => ({ entries: entries.filter(other => other !== entry) }));
}

export function useStatusBarStyle(): StatusBarEntry['style'] {
  return useStatusBarStore(({ entries }) => entries[0]?.style ?? 'light');
}

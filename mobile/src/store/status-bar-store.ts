import { create } from 'zustand';

import { runAfterPaint } from '../lib/run-after-paint';

interface StatusBarEntry {
  style: 'light' | 'dark';
}

const entries = new Set<StatusBarEntry>();

export const useStatusBarStyle = create<StatusBarEntry['style']>(() => 'light');

// A new style renders the navigator again, so the screen that asks for it is drawn first.
function applyNewestEntry(): void {
  runAfterPaint(() => useStatusBarStyle.setState([...entries].pop()?.style ?? 'light'));
}

/** The newest entry applies. Returns a function that removes `entry`. */
export function pushStatusBarEntry(entry: StatusBarEntry): () => void {
  entries.add(entry);
  applyNewestEntry();
  return () => {
    entries.delete(entry);
    applyNewestEntry();
  };
}

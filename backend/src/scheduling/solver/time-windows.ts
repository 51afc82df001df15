import type { TimeWindow } from './problem';

/** Later than any real time, yet safe to add to in 32-bit arithmetic. */
export const UNREACHABLE_TIME = 2 ** 28;

/** Returns `UNREACHABLE_TIME` when every window ends before `arrivalTime`. */
export function findEarliestStart(windows: readonly TimeWindow[], arrivalTime: number): number {
  for (const { earliest, latest } of windows) {
    if (arrivalTime <= latest) {
      return Math.max(arrivalTime, earliest);
    }
  }
  return UNREACHABLE_TIME;
}

/** Returns `-UNREACHABLE_TIME` when every window begins after `deadline`. */
export function findLatestStart(windows: readonly TimeWindow[], deadline: number): number {
  let startTime = -UNREACHABLE_TIME;
  for (const { earliest, latest } of windows) {
    if (earliest <= deadline) {
      startTime = Math.min(deadline, latest);
    }
  }
  return startTime;
}

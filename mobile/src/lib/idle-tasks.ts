/** A touch's own rendering and animation are over by then. */
const DELAY_AFTER_TOUCH_MS = 500;
const DELAY_BETWEEN_TASKS_MS = 150;

// React Native provides it, but its types do not.
declare function requestIdleCallback(callback: () => void): number;

const tasks = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function runNextTask(): void {
  const [task] = tasks;
  // A running timer means that a touch has come since the idle callback was requested.
  if (task && timer === undefined) {
    tasks.delete(task);
    restartTimer(DELAY_BETWEEN_TASKS_MS);
    task();
  }
}

function restartTimer(delayMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    timer = undefined;
    requestIdleCallback(runNextTask);
  }, delayMs);
}

/**
 * Queues work that the user is not waiting for. Tasks run one at a time, between touches, and one
 * that is already queued is not added again. Returns a function that cancels `task`.
 */
export function scheduleIdleTask(task: () => void): () => void {
  tasks.add(task);
  if (timer === undefined) {
    restartTimer(DELAY_AFTER_TOUCH_MS);
  }
  return () => tasks.delete(task);
}

export function postponeIdleTasks(): void {
  restartTimer(DELAY_AFTER_TOUCH_MS);
}

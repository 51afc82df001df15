import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { postponeIdleTasks, scheduleIdleTask } from './idle-tasks';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestIdleCallback', callback => setTimeout(callback, 10));
});

afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('tasks run in order, with a pause between them', () => {
  const names = [];
  scheduleIdleTask(() => names.push('first'));
  scheduleIdleTask(() => names.push('second'));

  vi.advanceTimersByTime(600);
  expect(names).toEqual(['first']);
  vi.advanceTimersByTime(100);
  expect(names).toEqual(['first', 'second']);
});

test('a task that is queued twice runs once', () => {
  const task = vi.fn();
  scheduleIdleTask(task);
  scheduleIdleTask(task);
  vi.runAllTimers();
  expect(task).toHaveBeenCalledOnce();
});

test('a cancelled task does not run', () => {
  const task = vi.fn();
  scheduleIdleTask(task)();
  vi.runAllTimers();
  expect(task).not.toHaveBeenCalled();
});

test.each([400, 505])('a touch after %i ms postpones the next task', touchTimeMs => {
  const task = vi.fn();
  scheduleIdleTask(task);
  vi.advanceTimersByTime(touchTimeMs);

  postponeIdleTasks();

  vi.advanceTimersByTime(499);
  expect(task).not.toHaveBeenCalled();
  vi.advanceTimersByTime(20);
  expect(task).toHaveBeenCalledOnce();
});

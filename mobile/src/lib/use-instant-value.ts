import { useState } from 'react';

import { runAfterPaint } from './run-after-paint';

/**
 * Lets a control show its new value in the tap's own frame. `onChange`, which renders everything
 * else that depends on the value, is called a frame later. Then `value` applies again.
 */
export function useInstantValue<Value>(value: Value, onChange: (value: Value) => void) {
  const [pending, setPending] = useState<{ value: Value } | null>(null);

  function changeValue(newValue: Value) {
    const change = { value: newValue };
    setPending(change);
    runAfterPaint(() => {
      onChange(newValue);
      runAfterPaint(() => setPending(latest => (latest === change ? null : latest)));
    });
  }

  return [pending ? pending.value : value, changeValue] as const;
}

import { useEffect, useState } from 'react';

/** Returns `value` at once, but keeps the last one for `holdDurationMs` after it becomes null. */
export function useHeldValue<Value>(value: Value | null, holdDurationMs: number): Value | null {
  const [heldValue, setHeldValue] = useState(value);
  if (value !== null && value !== heldValue) setHeldValue(value);

  useEffect(() => {
    if (value !== null) return;
    const timer = setTimeout(() => setHeldValue(null), holdDurationMs);
    return () => clearTimeout(timer);
  }, [value, holdDurationMs]);

  return value ?? heldValue;
}

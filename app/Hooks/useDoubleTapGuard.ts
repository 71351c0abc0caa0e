import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuard {
  isGuarding: boolean;
  /** Sets `isGuarding` for the double-tap interval, then calls `onEnd` unless unmounted. */
  startGuard: (onEnd?: () => void) => void;
}

/** Keeps the second tap of a double tap from acting on whatever the first one reveals. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [guard, setGuard] = useState<{ onEnd?: () => void } | null>(null);

  useEffect(() => {
    if (!guard) return;
    const timer = setTimeout(() => {
      setGuard(null);
      guard.onEnd?.();
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [guard]);

  return { isGuarding: guard !== null, startGuard: (onEnd) => setGuard({ onEnd }) };
}

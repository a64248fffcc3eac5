import { useEffect, useState } from 'react';

export const TAP_GUARD_MS = 400;

/**
 * Apply `guardStyle` to controls that appear under the finger. They ignore taps for `TAP_GUARD_MS`
 * after `startGuard`, so that the second tap of a double tap does not reach them.
 */
export function useTapGuard({ isInitiallyOn = false } = {}) {
  const [isOn, setIsOn] = useState(isInitiallyOn);
  useEffect(() => {
    if (!isOn) return;
    const timer = setTimeout(() => setIsOn(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isOn]);

  return {
    guardStyle: { pointerEvents: isOn ? 'none' : 'auto' } as const,
    startGuard: () => setIsOn(true),
  };
}

import { useEffect } from 'react';

import { useServices } from './useRuntime';

/** Keeps the screen on while the component is mounted and `isActive` is true. */
export function useKeepAwake(isActive = true): void {
  const { device } = useServices();
  useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);
}

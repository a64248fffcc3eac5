import { useEffect, useState, type ReactNode } from 'react';

type Props = { replacement: ReactNode; children: ReactNode };

/** Shows `children` until the frame after `replacement` is first set. Remount it to reset it. */
export function NextFrameSwap({ replacement, children }: Props) {
  const [isSwapped, setIsSwapped] = useState(false);
  const hasReplacement = Boolean(replacement);

  useEffect(() => {
    if (!hasReplacement) return;
    const frameId = requestAnimationFrame(() => setIsSwapped(true));
    return () => cancelAnimationFrame(frameId);
  }, [hasReplacement]);

  return isSwapped ? replacement : children;
}

import { useRef } from 'react';

import { useServices } from '../../hooks/useApp';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function to call for each tap. It returns false for the second of a double tap. */
export function useDoubleTapGuard(): () => boolean {
  const { clock } = useServices();
  const lastTapMsRef = useRef(0);

  return function acceptTap() {
    const nowMs = clock.getNowMs();
    // The difference is negative after the clock has been set back.
    if (Math.abs(nowMs - lastTapMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastTapMsRef.current = nowMs;
    return true;
  };
}

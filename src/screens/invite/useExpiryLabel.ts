import { useState, useSyncExternalStore } from 'react';

import { HOUR_MS, SECOND_MS } from '../../domain/dates/time';
import { formatInviteExpiry, INVITE_LIFETIME_MS } from '../../domain/members/inviteCode';
import { useServices } from '../../hooks/useApp';
import type { Unsubscribe } from '../../services/platform';

function subscribeToSeconds(handler: () => void): Unsubscribe {
  const timer = setInterval(handler, SECOND_MS);
  return () => clearInterval(timer);
}

/** Returns the current expiry text of an invite that was live at mount, or null once it expires. */
export function useExpiryLabel(expiresAt: number): string | null {
  const { clock } = useServices();
  const [isDeviceClockAhead] = useState(() => clock.getNowMs() >= expiresAt);
  return useSyncExternalStore(subscribeToSeconds, () => {
    if (isDeviceClockAhead) return `Expires within ${INVITE_LIFETIME_MS / HOUR_MS} hours`;
    const remainingMs = expiresAt - clock.getNowMs();
    return remainingMs > 0 ? formatInviteExpiry(remainingMs) : null;
  });
}

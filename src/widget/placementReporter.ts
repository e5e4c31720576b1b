import { shallow } from 'zustand/vanilla/shallow';

import { getProfile } from '../store/session';
import type { WidgetContext } from './widgetContext';

interface Placement {
  memberId: string;
  hasWidget: boolean;
  /** Until the first sync, the cached profile may be out of date. */
  hasSynced: boolean;
}

/**
 * Returns a function that keeps `hasWidget` in the member's profile. A remote change of the field
 * triggers no upload until the next foreground, or two phones would overwrite each other in a loop.
 */
export function createPlacementReporter({
  client,
  services,
}: WidgetContext): (hasWidget: boolean) => void {
  let reportedPlacement: Placement | null = null;
  services.lifecycle.subscribeToForeground(() => {
    reportedPlacement = null;
  });

  return function reportPlacement(hasWidget) {
    const { session, taskBatchCount } = client.listStore.getState();
    if (session.member === null) return;
    const placement = { memberId: session.member.id, hasWidget, hasSynced: taskBatchCount > 0 };
    if (shallow(placement, reportedPlacement)) return;
    reportedPlacement = placement;
    if (getProfile(session).hasWidget !== hasWidget) client.updateProfile({ hasWidget });
  };
}

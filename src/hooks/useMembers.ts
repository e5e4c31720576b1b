import { getProfile } from '../store/session';
import { useListState } from './useApp';

export function useDisplayName(): string {
  return useListState((state) => getProfile(state.session).displayName);
}

/** Returns null on a solo list. */
export function usePartnerName(): string | null {
  return useListState((state) => state.session.partner?.displayName ?? null);
}

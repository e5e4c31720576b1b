import { selectDisplayName, selectHasPartner, selectPartnerName } from '../store/sessionSelectors';
import { useListState } from './useApp';

export function useDisplayName(): string {
  return useListState(selectDisplayName);
}

/** Returns null on a solo list. */
export function usePartnerName(): string | null {
  return useListState(selectPartnerName);
}

export function useHasPartner(): boolean {
  return useListState(selectHasPartner);
}

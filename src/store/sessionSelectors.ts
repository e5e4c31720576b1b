import type { ListState } from './listState';
import { getProfile } from './session';

export function selectDisplayName({ session }: ListState): string {
  return getProfile(session).displayName;
}

/** Selects null on a solo list. */
export function selectPartnerName({ session }: ListState): string | null {
  return session.partner?.displayName ?? null;
}

export function selectHasPartner({ session }: ListState): boolean {
  return session.partner !== null;
}

export function selectIsAccountSaved({ session }: ListState): boolean {
  return session.account !== null;
}

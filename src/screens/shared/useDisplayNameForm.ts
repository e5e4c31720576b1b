import { useState } from 'react';

import { DEFAULT_DISPLAY_NAME, displayNameInputSchema } from '../../domain/members/member';
import { useClient } from '../../hooks/useApp';
import { useDisplayName } from '../../hooks/useMembers';

export interface DisplayNameForm {
  text: string;
  error: string | null;
  changeText: (text: string) => void;
  /** Saves the name and returns it. For invalid text it sets `error` and returns null. */
  saveName: () => string | null;
  discardDraft: () => void;
}

/** The state of a `DisplayNameField`. It starts with the member's name, if they have chosen one. */
export function useDisplayNameForm(): DisplayNameForm {
  const client = useClient();
  const displayName = useDisplayName();
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const text = draft ?? (displayName === DEFAULT_DISPLAY_NAME ? '' : displayName);

  function replaceDraft(nextDraft: string | null): void {
    setDraft(nextDraft);
    setError(null);
  }

  function saveName(): string | null {
    const result = displayNameInputSchema.safeParse(text);
    if (!result.success) {
      setError(result.error.issues[0]?.message ?? null);
      return null;
    }
    if (result.data !== displayName) client.updateProfile({ displayName: result.data });
    replaceDraft(null);
    return result.data;
  }

  return {
    text,
    error,
    changeText: replaceDraft,
    saveName,
    discardDraft: () => replaceDraft(null),
  };
}

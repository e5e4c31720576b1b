import { useEffect, useEffectEvent, useState } from 'react';

import { spellInviteCode } from '../../domain/members/inviteCode';
import type { Invite } from '../../domain/members/membershipRequests';
import { useFeedback, useListState } from '../../hooks/useApp';
import { fetchInvite } from '../../sync/flows/membershipFlows';
import { useServerAction, type ActionFailure } from '../shared/useServerAction';

interface InviteState {
  /** Null while loading and after a failure, when the server may have revoked the last code. */
  invite: Invite | null;
  failure: ActionFailure | null;
  loadInvite: () => void;
  regenerateCode: () => void;
}

/** Loads the live invite, and tries again when the network returns. */
export function useInvite(): InviteState {
  const feedback = useFeedback();
  const isNetworkConnected = useListState((state) => state.isNetworkConnected);
  const { failure, runAction } = useServerAction<'load' | 'regenerate'>();
  const [invite, setInvite] = useState<Invite | null>(null);

  function loadInvite(): void {
    runAction('load', async (context) => setInvite(await fetchInvite(context, {})));
  }

  function regenerateCode(): void {
    runAction('regenerate', async (context) => {
      setInvite(null);
      const newInvite = await fetchInvite(context, { shouldRegenerateCode: true });
      setInvite(newInvite);
      feedback.announceText(`New code: ${spellInviteCode(newInvite.code)}`);
    });
  }

  const loadMissingInvite = useEffectEvent(() => {
    if (invite === null) loadInvite();
  });
  useEffect(() => loadMissingInvite(), [isNetworkConnected]);

  return { invite, failure, loadInvite, regenerateCode };
}

import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { MergeStrategy } from '../../domain/members/membershipRequests';
import { useServices } from '../../hooks/useApp';
import { joinList, requestJoin, type MergePrompt } from '../../sync/flows/membershipFlows';
import { useServerAction } from '../shared/useServerAction';

type JoinStep = 'submitCode' | MergeStrategy;

export interface JoinFlow {
  runningStep: JoinStep | null;
  codeError: string | null;
  mergeError: string | null;
  /** True if the last attempt failed for lack of a connection, which says nothing of the code. */
  isUnreachable: boolean;
  mergePrompt: MergePrompt | null;
  submitCode: (code: string) => void;
  chooseStrategy: (mergeStrategy: MergeStrategy) => void;
  /** Closes the merge prompt and clears the errors. */
  resetFlow: () => void;
}

/** The steps from a typed or linked code to the shared list. */
export function useJoin(onJoined: () => void): JoinFlow {
  const { haptics } = useServices();
  const { runningName, failure, runAction, clearFailure } = useServerAction<JoinStep>();
  const [mergePrompt, setMergePrompt] = useState<MergePrompt | null>(null);
  const error = failure?.message ?? null;

  function finishJoin(): void {
    setMergePrompt(null);
    haptics.playSuccess();
    onJoined();
  }

  function submitCode(code: string): void {
    runAction('submitCode', async (context) => {
      const prompt = await requestJoin(context, code);
      Keyboard.dismiss();
      if (prompt === null) finishJoin();
      else setMergePrompt(prompt);
    });
  }

  function chooseStrategy(mergeStrategy: MergeStrategy): void {
    if (mergePrompt === null) return;
    runAction(mergeStrategy, async (context) => {
      await joinList(context, { code: mergePrompt.code, mergeStrategy });
      finishJoin();
    });
  }

  function resetFlow(): void {
    setMergePrompt(null);
    clearFailure();
  }

  return {
    runningStep: runningName,
    codeError: mergePrompt ? null : error,
    mergeError: mergePrompt ? error : null,
    isUnreachable: failure?.code === 'unreachable',
    mergePrompt,
    submitCode,
    chooseStrategy,
    resetFlow,
  };
}

import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatCount } from '../../domain/text/pluralize';
import type { JoinFlow } from './useJoin';

function getTitle(openTaskCount: number): string {
  if (openTaskCount === 0) return 'Bring your finished tasks along?';
  if (openTaskCount === 1) return 'Bring your task along?';
  return `Bring your ${formatCount(openTaskCount, 'task')} along?`;
}

export function MergeSheet({ flow }: { flow: JoinFlow }): ReactElement {
  const { mergePrompt, runningStep, chooseStrategy } = flow;
  return (
    <ConfirmSheet
      isVisible={mergePrompt !== null}
      onClose={flow.resetFlow}
      icon="call-merge"
      title={getTitle(mergePrompt?.openTaskCount ?? 0)}
      message={
        mergePrompt &&
        `You’re joining ${mergePrompt.inviterName}’s list. Your tasks can come with you, or be deleted.`
      }
      error={flow.mergeError}
      actions={[
        {
          label: 'Merge my tasks',
          isLoading: runningStep === 'merge',
          onPress: () => chooseStrategy('merge'),
        },
        {
          label: 'Discard my tasks',
          variant: 'danger',
          isLoading: runningStep === 'discard',
          onPress: () => chooseStrategy('discard'),
        },
      ]}
    />
  );
}

import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useListState } from '../../hooks/useApp';
import { selectHasLostCredentials } from '../../store/syncSelectors';
import { createActionButton } from './createActionButton';
import { getPromptContent, type PromptContent } from './promptContent';
import type { SignInFlowState } from './useSignInFlow';

/** Never shown: a closing sheet keeps its last content. */
const CLOSED_CONTENT: PromptContent = { icon: 'login', title: '', message: '', options: [] };

/** One sheet for all prompts, because answering one can lead straight to the next. */
export function PromptSheet({ flow }: { flow: SignInFlowState }): ReactElement {
  const { prompt, action } = flow;
  const hasLostCredentials = useListState(selectHasLostCredentials);
  const { options, ...content } = prompt
    ? getPromptContent(prompt, hasLostCredentials)
    : CLOSED_CONTENT;
  const buttons = options.map(({ choice, resumeFlow, ...button }) =>
    createActionButton(action, choice, {
      ...button,
      onPress: () => flow.answerPrompt(choice, resumeFlow),
    }),
  );
  return (
    <ConfirmSheet
      {...content}
      isVisible={prompt !== null}
      onClose={flow.cancelPrompt}
      error={action.failure?.message}
      actions={buttons}
    >
      {prompt?.kind === 'listInUse' && prompt.partnerName !== null && (
        <Notice
          title={`You’ll leave the list you share with ${prompt.partnerName}`}
          message="They keep that list. To rejoin it, you’d need a new invite."
        />
      )}
    </ConfirmSheet>
  );
}

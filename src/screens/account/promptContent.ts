import type { ButtonProps } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { SIGN_IN_METHOD_LABELS } from '../../domain/account/account';
import { formatCount } from '../../domain/text/pluralize';
import type {
  IdentityPrompt,
  ListPrompt,
  SignInPrompt,
  SignInResult,
} from '../../sync/flows/accountSignIn';
import type { PromptChoice } from './useSignInFlow';

interface PromptOption extends Pick<ButtonProps, 'label' | 'variant'> {
  choice: PromptChoice;
  resumeFlow: () => Promise<SignInResult>;
}

export interface PromptContent {
  icon: IconName;
  title: string;
  message: string;
  options: PromptOption[];
}

function getIdentityContent(
  { kind, method, resumeFlow }: IdentityPrompt,
  hasLostCredentials: boolean,
): PromptContent {
  const identity = method === 'email' ? 'address' : `${SIGN_IN_METHOD_LABELS[method]} account`;
  if (kind === 'alreadyInUse') {
    return {
      icon: 'switch-account',
      title: 'You already have an account',
      message: `That ${identity} is saved with another list. Sign in to open that list on this phone.`,
      options: [{ choice: 'confirm', label: 'Sign in to that account', resumeFlow }],
    };
  }
  const offer = hasLostCredentials
    ? { text: 'You can use it for a new list with your open tasks.', label: 'Start a new list' }
    : { text: 'You can save the list on this phone with it.', label: 'Save this list' };
  return {
    icon: 'person-search',
    title: 'No account found',
    message: `Nothing is saved with that ${identity}. ${offer.text}`,
    options: [{ choice: 'confirm', label: offer.label, resumeFlow }],
  };
}

function getListContent({ openTaskCount, resumeFlow }: ListPrompt): PromptContent {
  const discardOption = { choice: 'discard', resumeFlow: () => resumeFlow('discard') } as const;
  if (openTaskCount === 0) {
    return {
      icon: 'swap-horiz',
      title: 'Switch to your saved list?',
      message: 'It replaces the list and the Done history on this phone.',
      options: [{ ...discardOption, label: 'Switch list' }],
    };
  }
  const tasksText = openTaskCount === 1 ? 'task' : formatCount(openTaskCount, 'task');
  return {
    icon: 'call-merge',
    title: `Bring your ${tasksText} along?`,
    message: 'You’re signing in to your saved list. Open tasks can come with you, or be discarded.',
    options: [
      { choice: 'merge', label: 'Merge my tasks', resumeFlow: () => resumeFlow('merge') },
      { ...discardOption, label: 'Discard my tasks', variant: 'danger' },
    ],
  };
}

export function getPromptContent(prompt: SignInPrompt, hasLostCredentials: boolean): PromptContent {
  return prompt.kind === 'listInUse'
    ? getListContent(prompt)
    : getIdentityContent(prompt, hasLostCredentials);
}

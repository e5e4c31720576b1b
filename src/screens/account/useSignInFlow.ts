import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { AccountIntent, ProviderName } from '../../domain/account/account';
import { EMAIL_CODE_RESEND_DELAY_MS } from '../../domain/account/accountEmailCode';
import type { MergeStrategy } from '../../domain/members/membershipRequests';
import { useFeedback, useServices } from '../../hooks/useApp';
import type { AccountContext } from '../../sync/flows/accountSession';
import {
  continueWithProvider,
  requestEmailCode,
  submitEmailCode,
  type SignInPrompt,
  type SignInResult,
} from '../../sync/flows/accountSignIn';
import { useServerAction, type ServerAction } from '../shared/useServerAction';

export type PromptChoice = MergeStrategy | 'confirm';
type ActionName = ProviderName | PromptChoice | 'sendCode' | 'submitCode';
type Step = 'method' | 'address' | 'code';

export interface SentCode {
  email: string;
  /** The device time from which the server accepts another request for `email`. */
  resendAt: number;
}

export interface SignInFlowState {
  step: Step;
  sentCode: SentCode | null;
  prompt: SignInPrompt | null;
  action: ServerAction<ActionName>;
  showStep: (step: Step) => void;
  openProvider: (provider: ProviderName) => void;
  sendCode: (email: string) => void;
  submitCode: (email: string, code: string) => void;
  answerPrompt: (choice: PromptChoice, resumeFlow: () => Promise<SignInResult>) => void;
  cancelPrompt: () => void;
}

export function useSignInFlow(intent: AccountIntent, onSignedIn: () => void): SignInFlowState {
  const { clock, haptics } = useServices();
  const feedback = useFeedback();
  const action = useServerAction<ActionName>();
  const [step, setStep] = useState<Step>('method');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [prompt, setPrompt] = useState<SignInPrompt | null>(null);

  function showStep(nextStep: Step): void {
    action.clearFailure();
    setStep(nextStep);
  }

  function showResult(result: SignInResult): void {
    if ('resumeFlow' in result) {
      Keyboard.dismiss();
      setPrompt(result);
      return;
    }
    setPrompt(null);
    if (result.kind === 'cancelled') return;
    haptics.playSuccess();
    if (result.kind === 'saved') feedback.announceText('Your account is saved');
    else onSignedIn();
  }

  function runFlow(
    name: ActionName,
    flow: (context: AccountContext) => Promise<SignInResult>,
  ): void {
    action.runAction(name, async (context) => showResult(await flow(context)));
  }

  function sendCode(email: string): void {
    const hasRecentCode = sentCode?.email === email && clock.getNowMs() < sentCode.resendAt;
    if (hasRecentCode) {
      showStep('code');
      return;
    }
    action.runAction('sendCode', async (context) => {
      await requestEmailCode(context, email);
      setSentCode({ email, resendAt: clock.getNowMs() + EMAIL_CODE_RESEND_DELAY_MS });
      setStep((currentStep) => (currentStep === 'method' ? currentStep : 'code'));
      feedback.announceText(`Code sent to ${email}`);
    });
  }

  function cancelPrompt(): void {
    setPrompt(null);
    // The code that led to the prompt may have been consumed.
    setSentCode(null);
    showStep('method');
  }

  return {
    step,
    sentCode,
    prompt,
    action,
    showStep,
    openProvider: (provider) =>
      runFlow(provider, (context) => continueWithProvider(context, provider, intent)),
    sendCode,
    submitCode: (email, code) =>
      runFlow('submitCode', (context) => submitEmailCode(context, { email, code, intent })),
    answerPrompt: runFlow,
    cancelPrompt,
  };
}

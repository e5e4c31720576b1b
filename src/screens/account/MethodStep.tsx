import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { FailureMessage } from './FailureMessage';
import { MethodButton } from './MethodButton';
import type { SignInFlowState } from './useSignInFlow';

const INTRODUCTIONS = {
  save: {
    illustration: <IconTile icon="cloud-done" />,
    title: 'Keep your list safe',
    message: 'Save your account to get your list back on a new phone. No password needed.',
  },
  signIn: {
    illustration: <IconTile icon="login" />,
    title: 'Welcome back',
    message: 'Sign in the way you saved your account, and your list comes with you.',
  },
  lostCredentials: {
    illustration: <IconTile icon="sync-problem" tone="warning" />,
    title: 'You’ve been signed out',
    message: 'Your tasks are still on this phone. Sign in to start syncing them again.',
  },
};

const PROVIDERS = ['apple', 'google'] as const;

interface MethodStepProps {
  variant: keyof typeof INTRODUCTIONS;
  flow: SignInFlowState;
  /** The links below the buttons. */
  children: ReactNode;
}

export function MethodStep({ variant, flow, children }: MethodStepProps): ReactElement {
  const { runningName, failure } = flow.action;
  const isBusy = runningName !== null;
  return (
    <>
      <View className="grow justify-center pb-3">
        <EmptyState {...INTRODUCTIONS[variant]} />
      </View>
      <FailureMessage failure={flow.prompt ? null : failure} />
      <View className="mb-2 mt-3 gap-2.5">
        {PROVIDERS.map((provider) => (
          <MethodButton
            key={provider}
            method={provider}
            onPress={() => flow.openProvider(provider)}
            isLoading={runningName === provider}
            isDisabled={isBusy}
          />
        ))}
        <MethodButton method="email" onPress={() => flow.showStep('address')} isDisabled={isBusy} />
      </View>
      {/* The height of two links keeps the buttons in place when the variant changes. */}
      <View className="min-h-[96px]">{children}</View>
    </>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { TextLink } from '../../components/TextLink';
import type { AccountIntent } from '../../domain/account/account';
import { useListState } from '../../hooks/useApp';
import { selectHasLostCredentials } from '../../store/syncSelectors';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { MethodStep } from './MethodStep';
import { PromptSheet } from './PromptSheet';
import { useSignInFlow } from './useSignInFlow';

/** What the top bar's button, Android's back button and the iOS back swipe dispatch. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface SignInFlowProps {
  initialIntent: AccountIntent;
  onSignedIn: () => void;
  onStartNewList: () => void;
  onDeleteAccount: () => void;
}

/** The steps that save an account or sign in to one. */
export function SignInFlow({
  initialIntent,
  onSignedIn,
  onStartNewList,
  onDeleteAccount,
}: SignInFlowProps): ReactElement {
  const navigation = useNavigation();
  const hasLostCredentials = useListState(selectHasLostCredentials);
  const [intent, setIntent] = useState(initialIntent);
  const lastEmail = useListState((state) => state.session.account?.email);
  const [address, setAddress] = useState(lastEmail ?? '');
  const flow = useSignInFlow(hasLostCredentials ? 'signIn' : intent, onSignedIn);
  const { step, sentCode } = flow;
  const isBusy = flow.action.runningName !== null;

  usePreventRemove(step !== 'method', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      flow.showStep(step === 'code' ? 'address' : 'method');
    } else {
      navigation.dispatch(action);
    }
  });

  const variant = hasLostCredentials ? 'lostCredentials' : intent;
  const alternativeLinks = {
    save: { prefix: 'Already saved one?', label: 'Sign in', onPress: () => setIntent('signIn') },
    signIn: { prefix: 'New here?', label: 'Save your account', onPress: () => setIntent('save') },
    lostCredentials: { label: 'Continue on a new list', onPress: onStartNewList },
  };
  return (
    <>
      {step === 'method' && (
        <MethodStep variant={variant} flow={flow}>
          <TextLink {...alternativeLinks[variant]} isDisabled={isBusy} />
          {variant === 'save' && (
            <TextLink
              label="Delete account"
              color="textSecondary"
              onPress={onDeleteAccount}
              isDisabled={isBusy}
              className="self-center"
            />
          )}
        </MethodStep>
      )}
      {step === 'address' && (
        <AddressStep flow={flow} address={address} onChangeAddress={setAddress} />
      )}
      {/* The key empties the field and restarts the countdown for each new code. */}
      {step === 'code' && sentCode && (
        <CodeStep key={sentCode.resendAt} flow={flow} sentCode={sentCode} />
      )}
      <PromptSheet flow={flow} />
    </>
  );
}

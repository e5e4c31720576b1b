import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { TextField } from '../../components/TextField';
import { EMAIL_CODE_LENGTH, emailAddressSchema } from '../../domain/account/accountEmailCode';
import { createActionButton } from './createActionButton';
import type { SignInFlowState } from './useSignInFlow';

interface AddressStepProps {
  flow: SignInFlowState;
  address: string;
  onChangeAddress: (address: string) => void;
}

export function AddressStep({ flow, address, onChangeAddress }: AddressStepProps): ReactElement {
  const { action } = flow;
  const [inputError, setInputError] = useState<string>();

  function changeAddress(text: string): void {
    setInputError(undefined);
    action.clearFailure();
    onChangeAddress(text);
  }

  function submitAddress(): void {
    const result = emailAddressSchema.safeParse(address);
    if (result.success) flow.sendCode(result.data);
    else setInputError(result.error.issues[0]?.message);
  }

  return (
    <>
      <EmptyState
        illustration={<IconTile icon="alternate-email" />}
        title="What’s your email?"
        message={`We’ll send you a ${EMAIL_CODE_LENGTH}-digit code.`}
        className="mt-section"
      />
      <TextField
        label="Email address"
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        error={inputError ?? action.failure?.message}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        autoFocus
        className="mb-3 mt-6"
      />
      <Button
        {...createActionButton(action, 'sendCode', { label: 'Send code', onPress: submitAddress })}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeField } from '../../components/CodeField';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { inviteCodeInputSchema, parseCodeDraft } from '../../domain/members/inviteCode';
import { MergeSheet } from './MergeSheet';
import { useJoin } from './useJoin';

/** Latin letters and digits, without the predictive text that garbles an upper-cased value. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface JoinCardProps {
  shouldFocusCode: boolean;
  onJoined: () => void;
}

export function JoinCard({ shouldFocusCode, onJoined }: JoinCardProps): ReactElement {
  const flow = useJoin(onJoined);
  const [code, setCode] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const isSubmitting = flow.runningStep === 'submitCode';
  const error = inputError ?? flow.codeError;
  const isCodeRefused = error !== null && !flow.isUnreachable;
  const validation = inviteCodeInputSchema.safeParse(code);

  function changeCode(text: string): void {
    // A read-only input would close the keyboard.
    if (isSubmitting) return;
    const draft = parseCodeDraft(text);
    setCode(draft.code ?? code);
    setInputError(draft.error);
    flow.resetFlow();
  }

  function submitCode(): void {
    setInputError(validation.error?.issues[0]?.message ?? null);
    if (validation.success) flow.submitCode(validation.data);
  }

  return (
    <Card>
      <CodeField
        accessibilityLabel="Invite code"
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        hasError={isCodeRefused}
        autoFocus={shouldFocusCode}
        autoComplete="off"
        keyboardType={KEYBOARD_TYPE}
        enterKeyHint="go"
        submitBehavior="submit"
      />
      <InlineError message={error} className="mt-2.5" />
      {error === null && (
        <Text variant="secondary" color="textSecondary" className="mt-2.5 px-0.5">
          Type the code, or paste the link.
        </Text>
      )}
      <Button
        label="Join list"
        variant={validation.success && !isCodeRefused ? 'primary' : 'tonal'}
        isLoading={isSubmitting}
        onPress={submitCode}
        className="mt-3.5"
      />
      <MergeSheet flow={flow} />
    </Card>
  );
}

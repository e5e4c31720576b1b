import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CodeField } from '../../components/CodeField';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { EMAIL_CODE_LENGTH, extractEmailCode } from '../../domain/account/accountEmailCode';
import type { ServerErrorCode } from '../../domain/serverError';
import { useTheme } from '../../theme/useTheme';
import { FailureMessage } from './FailureMessage';
import { ResendLink } from './ResendLink';
import type { SentCode, SignInFlowState } from './useSignInFlow';

const REFUSAL_CODES: ServerErrorCode[] = ['emailCodeWrong', 'emailCodeExpired', 'emailCodeLocked'];

function ProgressMessage({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="mt-3 flex-row items-center justify-center gap-2">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="secondary" color="textSecondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface CodeStepProps {
  flow: SignInFlowState;
  sentCode: SentCode;
}

export function CodeStep({ flow, sentCode: { email, resendAt } }: CodeStepProps): ReactElement {
  const { runningName, failure, clearFailure } = flow.action;
  const [code, setCode] = useState('');
  const isBusy = runningName !== null;

  function changeCode(text: string): void {
    if (isBusy) return;
    // Typing after a complete code starts a new one.
    const isRetyping = code.length === EMAIL_CODE_LENGTH && text.slice(0, -1) === code;
    const nextCode = extractEmailCode(isRetyping ? text.slice(-1) : text);
    if (nextCode === code) return;
    setCode(nextCode);
    clearFailure();
    if (nextCode.length === EMAIL_CODE_LENGTH) flow.submitCode(email, nextCode);
  }

  return (
    <>
      <EmptyState
        illustration={<IconTile icon="mark-email-unread" />}
        title="Check your email"
        message={
          <>
            {`Enter the ${EMAIL_CODE_LENGTH}-digit code we sent to\n`}
            <Text variant="secondary" weight="medium">
              {email}
            </Text>
          </>
        }
        className="mt-section"
      />
      <CodeField
        accessibilityLabel={`${EMAIL_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={changeCode}
        hasError={failure !== null && REFUSAL_CODES.includes(failure.code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="mt-6"
      />
      <FailureMessage failure={flow.prompt ? null : failure} />
      {runningName === 'submitCode' && <ProgressMessage text="Checking the code…" />}
      {runningName === 'sendCode' && <ProgressMessage text="Sending a new code…" />}
      <View className="mt-3 flex-row flex-wrap items-center justify-between gap-x-4 px-1">
        <ResendLink resendAt={resendAt} onPress={() => flow.sendCode(email)} isDisabled={isBusy} />
        <TextLink
          label="Change address"
          onPress={() => flow.showStep('address')}
          isDisabled={isBusy}
        />
      </View>
    </>
  );
}

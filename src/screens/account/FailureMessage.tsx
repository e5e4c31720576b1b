import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from '../../components/InlineError';
import { TextLink } from '../../components/TextLink';
import type { ServerErrorCode } from '../../domain/serverError';
import type { ActionFailure } from '../shared/useServerAction';

const RETRYABLE_CODES: ServerErrorCode[] = ['unreachable', 'unknown'];

/** The cause of a failed action, with Retry if repeating the action can help. */
export function FailureMessage({ failure }: { failure: ActionFailure | null }): ReactElement {
  return (
    <View className="items-center">
      <InlineError message={failure?.message} className="mt-3 max-w-full" />
      {failure && RETRYABLE_CODES.includes(failure.code) && (
        <TextLink label="Retry" icon="refresh" onPress={failure.retryAction} />
      )}
    </View>
  );
}

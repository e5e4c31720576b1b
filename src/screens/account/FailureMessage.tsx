import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from '../../components/InlineError';
import { TextLink } from '../../components/TextLink';
import type { ServerErrorCode } from '../../domain/serverError';
import type { ActionFailure } from '../shared/useServerAction';

const RETRYABLE_CODES: ServerErrorCode[] = ['unreachable', 'unknown'];

/** The cause of a failed action, with Retry if repeating the action can help. */
export function FailureMessage({ failure }: { failure: ActionFailure | null }): ReactElement {
  const isRetryable = failure !== null && RETRYABLE_CODES.includes(failure.code);
  const frameClass = isRetryable ? 'rounded-field bg-dangerContainer px-3 py-1.5' : '';
  return (
    <View
      className={`flex-row items-center justify-center gap-3 ${failure ? 'mt-3' : ''} ${frameClass}`}
    >
      <InlineError message={failure?.message} className={isRetryable ? 'flex-1' : 'shrink'} />
      {isRetryable && <TextLink label="Retry" color="danger" onPress={failure.retryAction} />}
    </View>
  );
}

import type { ButtonProps } from '../../components/Button';
import type { ServerAction } from '../shared/useServerAction';

/** Returns `button` with the progress of the action `name`, and as Retry after its failure. */
export function createActionButton<Name extends string>(
  { runningName, failure }: ServerAction<Name>,
  name: Name,
  button: ButtonProps,
): ButtonProps {
  if (failure?.name !== name) return { ...button, isLoading: runningName === name };
  return { ...button, label: 'Retry', accessibilityLabel: `Retry: ${button.label}` };
}

import type { ButtonProps } from '../../components/Button';
import type { AccountContext } from '../../sync/flows/accountSession';
import { useServerAction } from '../shared/useServerAction';
import { createActionButton } from './createActionButton';

interface ConfirmationOptions extends Pick<ButtonProps, 'label' | 'variant'> {
  runFlow: (context: AccountContext) => Promise<void>;
  onClose: () => void;
}

interface Confirmation {
  actions: ButtonProps[];
  error: string | undefined;
  onClose: () => void;
}

/** Returns the props of a ConfirmSheet whose one button runs `runFlow`. */
export function useConfirmation({
  runFlow,
  onClose,
  ...button
}: ConfirmationOptions): Confirmation {
  const action = useServerAction<'confirm'>();
  const confirmButton = { ...button, onPress: () => action.runAction('confirm', runFlow) };
  return {
    actions: [createActionButton(action, 'confirm', confirmButton)],
    error: action.failure?.message,
    onClose() {
      action.clearFailure();
      onClose();
    },
  };
}

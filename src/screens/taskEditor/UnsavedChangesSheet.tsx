import type { ReactElement } from 'react';

import type { ButtonProps } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';

interface UnsavedChangesSheetProps {
  isVisible: boolean;
  /** Why the changes cannot be saved as they are, if they cannot. */
  saveError: string | undefined;
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function UnsavedChangesSheet({
  isVisible,
  saveError,
  onSave,
  onDiscard,
  onClose,
}: UnsavedChangesSheetProps): ReactElement {
  const saveAction: ButtonProps = { label: 'Save changes', onPress: onSave };
  const discardAction: ButtonProps = {
    label: 'Discard changes',
    variant: 'danger',
    onPress: onDiscard,
  };
  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      icon="edit-note"
      title={saveError ? 'Discard your changes?' : 'Save your changes?'}
      message={
        saveError
          ? `They can’t be saved yet. ${saveError}`
          : 'You’ve edited this task since opening it.'
      }
      actions={saveError ? [discardAction] : [saveAction, discardAction]}
      cancelLabel="Keep editing"
    />
  );
}

import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/text/pluralize';
import { useListState } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import {
  continueOnNewList,
  deleteAccount,
  signOut,
  type AccountContext,
} from '../../sync/flows/accountSession';
import { useConfirmation } from './useConfirmation';

// The confirmations of the actions that replace the device's list with a new one.

const WRONG_APPLE_ACCOUNT_MESSAGE = 'That’s a different Apple account. Use the one you saved with.';

interface SessionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** Receives the message that reports the finished action. */
  onFinish: (message: string) => void;
}

export function SignOutSheet({ isVisible, onClose, onFinish }: SessionSheetProps): ReactElement {
  const unsyncedCount = useListState((state) => state.queue.length);
  const confirmation = useConfirmation({
    label: unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out of this phone',
    variant: unsyncedCount > 0 ? 'danger' : 'primary',
    onClose,
    async runFlow(context) {
      await signOut(context);
      onFinish('Signed out');
    },
  });
  return (
    <ConfirmSheet
      {...confirmation}
      isVisible={isVisible}
      icon="logout"
      title="Sign out?"
      message="Your list stays in your account. This phone starts again with an empty one."
    >
      {unsyncedCount > 0 && (
        <Notice
          title={`${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`}
          message="Anything unsynced is lost when you sign out. Go online first to keep it."
        />
      )}
    </ConfirmSheet>
  );
}

export function DeleteAccountSheet({
  isVisible,
  onClose,
  onFinish,
}: SessionSheetProps): ReactElement {
  const partnerName = usePartnerName();
  const isAppleAccount = useListState((state) => state.session.account?.method === 'apple');
  const [isWrongAppleAccount, setIsWrongAppleAccount] = useState(false);

  async function runFlow(context: AccountContext): Promise<void> {
    setIsWrongAppleAccount(false);
    const result = await deleteAccount(context);
    setIsWrongAppleAccount(result === 'wrongAppleAccount');
    if (result === 'deleted') onFinish('Account deleted');
  }

  function closeSheet(): void {
    setIsWrongAppleAccount(false);
    onClose();
  }

  const confirmation = useConfirmation({
    label: 'Delete my account',
    variant: 'danger',
    onClose: closeSheet,
    runFlow,
  });
  const consequence =
    partnerName === null
      ? 'Your list and all its tasks are deleted too.'
      : `${partnerName} keeps the list, and your tasks move to Either.`;
  return (
    <ConfirmSheet
      {...confirmation}
      error={isWrongAppleAccount ? WRONG_APPLE_ACCOUNT_MESSAGE : confirmation.error}
      isVisible={isVisible}
      icon="delete-forever"
      tone="danger"
      title="Delete your account?"
      message={`${consequence} This can’t be undone.`}
    >
      {isAppleAccount && <Notice tone="accent" message="Apple will ask you to confirm it’s you." />}
    </ConfirmSheet>
  );
}

export function NewListSheet({ isVisible, onClose, onFinish }: SessionSheetProps): ReactElement {
  const partnerName = usePartnerName();
  const confirmation = useConfirmation({
    label: 'Start a new list',
    onClose,
    async runFlow(context) {
      await continueOnNewList(context);
      onFinish('Your tasks are on a new list');
    },
  });
  return (
    <ConfirmSheet
      {...confirmation}
      isVisible={isVisible}
      icon="playlist-add"
      title="Continue on a new list?"
      message="Your open tasks come with you. The Done history stays behind."
    >
      {partnerName !== null && (
        <Notice
          title={`${partnerName} stays on the old list`}
          message="To share again, they leave it and join with your new code."
        />
      )}
    </ConfirmSheet>
  );
}

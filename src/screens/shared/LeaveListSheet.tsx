import { useEffect, type ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFeedback } from '../../hooks/useApp';
import { usePartnerName } from '../../hooks/useMembers';
import { leaveList } from '../../sync/flows/membershipFlows';
import { useServerAction } from '../shared/useServerAction';

type LeaveOption = 'withCopy' | 'withoutCopy';

interface LeaveListSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Closes itself once there is no partner, whichever member left. */
export function LeaveListSheet({ isVisible, onClose }: LeaveListSheetProps): ReactElement {
  const feedback = useFeedback();
  const partnerName = usePartnerName();
  const { runningName, failure, runAction, clearFailure } = useServerAction<LeaveOption>();
  const hasPartner = partnerName !== null;

  function closeSheet(): void {
    clearFailure();
    onClose();
  }

  useEffect(() => {
    if (isVisible && !hasPartner) closeSheet();
  });

  function confirmLeave(option: LeaveOption): void {
    runAction(option, async (context) => {
      await leaveList(context, { shouldCopyTasks: option === 'withCopy' });
      feedback.showMessage('You left the list');
    });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible && hasPartner}
      onClose={closeSheet}
      icon="logout"
      tone="danger"
      title="Leave this list?"
      message={`${partnerName} keeps it, and your tasks move to Either. Your new list can start with a copy of the open tasks and Done history.`}
      error={failure?.message}
      actions={[
        {
          label: 'Leave with a copy',
          isLoading: runningName === 'withCopy',
          onPress: () => confirmLeave('withCopy'),
        },
        {
          label: 'Leave without a copy',
          variant: 'danger',
          isLoading: runningName === 'withoutCopy',
          onPress: () => confirmLeave('withoutCopy'),
        },
      ]}
    />
  );
}

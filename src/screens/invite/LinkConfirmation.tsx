import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { RowGroup } from '../../components/RowGroup';
import { DEFAULT_DISPLAY_NAME } from '../../domain/members/member';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisplayName } from '../../hooks/useMembers';
import { DisplayNameField } from '../shared/DisplayNameField';
import { useDisplayNameForm } from '../shared/useDisplayNameForm';
import { InviteHeading } from './InviteHeading';
import { MemberRow } from './MemberRow';
import { MergeSheet } from './MergeSheet';
import { useJoin } from './useJoin';

export interface LinkConfirmationProps {
  code: string;
  inviterName: string;
  onJoined: () => void;
  onDecline: () => void;
}

export function LinkConfirmation({
  code,
  inviterName,
  onJoined,
  onDecline,
}: LinkConfirmationProps): ReactElement {
  const flow = useJoin(onJoined);
  const nameForm = useDisplayNameForm();
  const displayName = useDisplayName();
  // The field stays after the name is saved, so that the button does not move while it is busy.
  const [shouldAskName] = useState(displayName === DEFAULT_DISPLAY_NAME);
  const title = `Join ${inviterName}’s list?`;
  useAnnouncement(title);

  function confirmJoin(): void {
    if (shouldAskName && nameForm.saveName() === null) return;
    flow.submitCode(code);
  }

  return (
    <>
      <InviteHeading title={title} message="You’ll both see the same tasks." />
      <RowGroup>
        <MemberRow name={inviterName} member="partner" caption="Invited you" />
        {shouldAskName ? (
          <View className="pb-card pt-3">
            <DisplayNameField form={nameForm} onSubmitEditing={confirmJoin} />
          </View>
        ) : (
          <MemberRow name={displayName} member="me" caption="You" />
        )}
      </RowGroup>
      <InlineError message={flow.codeError} className="mt-3.5 px-1" />
      <Button
        label="Join list"
        isLoading={flow.runningStep === 'submitCode'}
        onPress={confirmJoin}
        className="mt-section"
      />
      <Button
        label="Not now"
        variant="text"
        isDisabled={flow.runningStep !== null}
        onPress={onDecline}
      />
      <MergeSheet flow={flow} />
    </>
  );
}

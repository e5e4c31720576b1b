import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useDisplayName } from '../../hooks/useMembers';
import { InviteHeading } from './InviteHeading';
import { MemberRow } from './MemberRow';

function MemberList({ partnerName }: { partnerName: string }): ReactElement {
  return (
    <RowGroup>
      <MemberRow name={useDisplayName()} member="me" caption="You" />
      <MemberRow name={partnerName} member="partner" caption="Your partner" />
    </RowGroup>
  );
}

interface PartnerJoinedProps {
  partnerName: string;
  onOpenList: () => void;
}

/** Replaces the code when the partner uses it while the screen is open. */
export function PartnerJoined({ partnerName, onOpenList }: PartnerJoinedProps): ReactElement {
  return (
    <>
      <InviteHeading title="You’re both in" message="The list now shows on both phones." />
      <MemberList partnerName={partnerName} />
      <Button label="Go to the list" onPress={onOpenList} className="mt-section" />
    </>
  );
}

interface AlreadyPairedProps {
  partnerName: string;
  isOpenedByLink: boolean;
  onLeave: () => void;
}

export function AlreadyPaired({
  partnerName,
  isOpenedByLink,
  onLeave,
}: AlreadyPairedProps): ReactElement {
  return (
    <>
      <InviteHeading title="You already share a list" message="A list is for exactly two people." />
      {isOpenedByLink && (
        <Notice
          title="You opened an invite"
          message="To join another list, leave this one first."
          className="mb-3"
        />
      )}
      <MemberList partnerName={partnerName} />
      <SectionLabel label="Partner locked out?" />
      <Card>
        <Text variant="secondary" color="textSecondary">
          If {partnerName} saved their account, they can sign in on any phone. If not, leave with a
          copy of the tasks, then invite them again.
        </Text>
      </Card>
      <Button
        label="Leave list"
        icon="logout"
        variant="danger"
        onPress={onLeave}
        className="mt-section"
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';

import { SectionLabel } from '../../components/SectionLabel';
import { StackScreen } from '../../components/StackScreen';
import { DEFAULT_DISPLAY_NAME } from '../../domain/members/member';
import { useDisplayName, usePartnerName } from '../../hooks/useMembers';
import type { StackRouteProps } from '../../navigation/routes';
import { LeaveListSheet } from '../shared/LeaveListSheet';
import { InviteCard } from './InviteCard';
import { InviteHeading } from './InviteHeading';
import { JoinCard } from './JoinCard';
import { LinkInvitation } from './LinkInvitation';
import { NameStep } from './NameStep';
import { AlreadyPaired, PartnerJoined } from './PairedStates';

/** Returns whether `condition` has been true in any render so far. */
function useLatch(condition: boolean): boolean {
  const [isSet, setIsSet] = useState(condition);
  if (condition && !isSet) setIsSet(true);
  return isSet || condition;
}

interface InviteContentProps extends StackRouteProps<'Invite'> {
  onLeave: () => void;
}

function InviteContent({ navigation, route, onLeave }: InviteContentProps): ReactElement {
  const { code: linkCode, shouldFocusCode = false } = route.params ?? {};
  const partnerName = usePartnerName();
  const hasBeenSolo = useLatch(partnerName === null);
  // A member snapshot from before the name's upload can arrive after it.
  const hasName = useLatch(useDisplayName() !== DEFAULT_DISPLAY_NAME);

  function openList(): void {
    navigation.popTo('Tabs', { screen: 'List' });
  }

  if (partnerName !== null) {
    return hasBeenSolo && !linkCode ? (
      <PartnerJoined partnerName={partnerName} onOpenList={openList} />
    ) : (
      <AlreadyPaired
        partnerName={partnerName}
        isOpenedByLink={Boolean(linkCode)}
        onLeave={onLeave}
      />
    );
  }
  if (linkCode) {
    return (
      <LinkInvitation
        key={linkCode}
        code={linkCode}
        onJoined={openList}
        onDecline={navigation.goBack}
        onEnterCode={() => navigation.replaceParams({ shouldFocusCode: true })}
      />
    );
  }
  if (!hasName) return <NameStep />;
  return (
    <>
      <InviteHeading title="One list, two people" message="Send the link, or read out the code." />
      <InviteCard />
      <SectionLabel label="Have a code?" />
      <JoinCard shouldFocusCode={shouldFocusCode} onJoined={openList} />
    </>
  );
}

export function InviteScreen(props: StackRouteProps<'Invite'>): ReactElement {
  const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);
  return (
    <StackScreen title="Invite" onBack={props.navigation.goBack}>
      <InviteContent {...props} onLeave={() => setIsLeaveSheetVisible(true)} />
      <LeaveListSheet
        isVisible={isLeaveSheetVisible}
        onClose={() => setIsLeaveSheetVisible(false)}
      />
    </StackScreen>
  );
}

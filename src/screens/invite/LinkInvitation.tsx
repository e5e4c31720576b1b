import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { Skeleton } from '../../components/Skeleton';
import type { InvitePreview } from '../../domain/members/membershipRequests';
import type { ServerErrorCode } from '../../domain/serverError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useListState } from '../../hooks/useApp';
import { fetchInvitePreview } from '../../sync/flows/membershipFlows';
import { useServerAction, type ActionFailure } from '../shared/useServerAction';
import { InviteHeading } from './InviteHeading';
import { LinkConfirmation, type LinkConfirmationProps } from './LinkConfirmation';

/** The refusals that a retry cannot change. */
const PERMANENT_ERROR_CODES: ServerErrorCode[] = [
  'inviteInvalid',
  'inviteExpired',
  'inviteOwn',
  'listFull',
];

interface LinkFailureProps {
  failure: ActionFailure;
  onEnterCode: () => void;
}

function LinkFailure({ failure, onEnterCode }: LinkFailureProps): ReactElement {
  const isPermanent = PERMANENT_ERROR_CODES.includes(failure.code);
  useAnnouncement(failure.message);
  return (
    <>
      <EmptyState
        illustration={<IconTile icon={isPermanent ? 'link-off' : 'cloud-off'} tone="warning" />}
        title={isPermanent ? 'You can’t use this invite' : 'Couldn’t check the invite'}
        message={failure.message}
        className="grow justify-center pb-16"
      />
      {isPermanent ? (
        <Button label="Enter another code" onPress={onEnterCode} />
      ) : (
        <Button label="Retry" icon="refresh" onPress={failure.retryAction} />
      )}
    </>
  );
}

function MemberRowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Skeleton className="size-11 rounded-full" />
      <Skeleton className="h-4 w-32 rounded-full" />
    </View>
  );
}

interface LinkInvitationProps extends Omit<LinkConfirmationProps, 'inviterName'> {
  onEnterCode: () => void;
}

/** Looks up whose list a link's `code` joins, and tries again when the network returns. */
export function LinkInvitation({ onEnterCode, ...props }: LinkInvitationProps): ReactElement {
  const isNetworkConnected = useListState((state) => state.isNetworkConnected);
  const { failure, runAction } = useServerAction<'load'>();
  const [preview, setPreview] = useState<InvitePreview | null>(null);

  const loadMissingPreview = useEffectEvent(() => {
    if (preview !== null) return;
    runAction('load', async (context) => setPreview(await fetchInvitePreview(context, props.code)));
  });
  useEffect(() => loadMissingPreview(), [isNetworkConnected]);

  if (preview) return <LinkConfirmation {...props} inviterName={preview.inviterName} />;
  if (failure) return <LinkFailure failure={failure} onEnterCode={onEnterCode} />;
  return (
    <>
      <InviteHeading title="You’re invited" message="Checking whose list this is…" />
      <RowGroup>
        <MemberRowSkeleton />
        <MemberRowSkeleton />
      </RowGroup>
    </>
  );
}

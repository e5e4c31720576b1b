import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { INVITE_CODE_LENGTH } from '../../domain/members/inviteCode';
import type { Invite } from '../../domain/members/membershipRequests';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ActionFailure } from '../shared/useServerAction';
import { CodeTiles } from './CodeTiles';
import { ShareButtons } from './ShareButtons';
import { useExpiryLabel } from './useExpiryLabel';
import { useInvite } from './useInvite';

interface InviteDetailsProps {
  invite: Invite;
  onRegenerate: () => void;
}

function InviteDetails({ invite, onRegenerate }: InviteDetailsProps): ReactElement {
  const expiryLabel = useExpiryLabel(invite.expiresAt);
  const isExpired = expiryLabel === null;
  return (
    <Card>
      <CodeTiles code={invite.code} isExpired={isExpired} />
      <View className="min-h-touchTarget flex-row items-center justify-between gap-2 px-0.5">
        <Text variant="secondary" color="textSecondary" className="shrink">
          {expiryLabel ?? 'This code has expired.'}
        </Text>
        {!isExpired && <TextLink label="New code" icon="refresh" onPress={onRegenerate} />}
      </View>
      {isExpired ? (
        <Button label="New code" icon="refresh" onPress={onRegenerate} />
      ) : (
        <ShareButtons code={invite.code} />
      )}
    </Card>
  );
}

function InviteSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Getting your code">
      <View className="flex-row gap-1.5">
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <Skeleton key={index} className="h-[58px] flex-1 rounded-iconButton" />
        ))}
      </View>
      <Skeleton className="mx-0.5 my-4 h-4 w-32 rounded-full" />
      <Skeleton className="min-h-button rounded-button" />
    </Card>
  );
}

interface InviteFailureProps {
  failure: ActionFailure;
  onRetry: () => void;
}

function InviteFailure({ failure, onRetry }: InviteFailureProps): ReactElement {
  const isOffline = failure.code === 'unreachable';
  useAnnouncement(failure.message);
  return (
    <Card>
      <View className="min-h-[106px] flex-row items-center gap-3.5 pb-card">
        <View className="size-[58px] items-center justify-center rounded-button bg-warningContainer">
          <Icon name={isOffline ? 'cloud-off' : 'error-outline'} size={28} color="warning" />
        </View>
        <View accessible className="flex-1 gap-0.5">
          <Text variant="row" weight="bold">
            Couldn’t get your code
          </Text>
          <Text variant="secondary" color="textSecondary">
            {failure.message}
          </Text>
        </View>
      </View>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </Card>
  );
}

/** The member's own code. Every state has the same height, so the field below does not move. */
export function InviteCard(): ReactElement {
  const { invite, failure, loadInvite, regenerateCode } = useInvite();
  if (failure) return <InviteFailure failure={failure} onRetry={loadInvite} />;
  if (invite === null) return <InviteSkeleton />;
  return <InviteDetails key={invite.code} invite={invite} onRegenerate={regenerateCode} />;
}

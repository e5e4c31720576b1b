import { EITHER } from '../../../src/domain/members/assignee';
import { DEFAULT_DISPLAY_NAME } from '../../../src/domain/members/member';
import type { NotificationKind } from '../../../src/domain/notifications/notificationPayload';
import type { ChangeEvent } from '../../../src/domain/tasks/changeEvent';

type DescribedEvent = Pick<ChangeEvent, 'actor' | 'assignee' | 'title'>;

function describeAction(kind: NotificationKind, event: DescribedEvent): string {
  const { actor, assignee, title } = event;
  const isAssignedToRecipient = assignee !== actor && assignee !== EITHER;
  switch (kind) {
    case 'added':
      return isAssignedToRecipient ? `added ${title} for you` : `added ${title}`;
    case 'assigned':
      if (isAssignedToRecipient) return `handed you ${title}`;
      return assignee === actor ? `took ${title}` : `left ${title} for either of you`;
    case 'completed':
      return `finished ${title}`;
  }
}

/** Returns the text for the actor's partner. `actorName` is undefined once the actor has left. */
export function getNotificationText(
  kind: NotificationKind,
  event: DescribedEvent,
  actorName: string | undefined,
): string {
  const hasName = actorName !== undefined && actorName !== DEFAULT_DISPLAY_NAME;
  return `${hasName ? actorName : 'Your partner'} ${describeAction(kind, event)}`;
}

import type { Firestore } from 'firebase-admin/firestore';

import { taskDocumentSchema } from '../../../src/domain/documents';
import { memberSchema, type Member } from '../../../src/domain/members/member';
import {
  notificationKindSchema,
  type NotificationKind,
} from '../../../src/domain/notifications/notificationPayload';
import type { ChangeEvent } from '../../../src/domain/tasks/changeEvent';
import { getTaskCollection } from '../references';
import type { DatabaseDependencies } from '../transactionContext';
import { cancelAlertCooldown, claimDelivery, startAlertCooldown } from './deliveryRecords';
import { isEventCurrent } from './eventValidity';
import { getNotificationText } from './notificationText';
import type { Notifier } from './notifier';
import { sendWithRetry } from './sendWithRetry';

export interface DeliveryContext extends DatabaseDependencies {
  notifier: Notifier;
  retryDelaysMs: readonly number[];
}

interface Delivery {
  event: ChangeEvent;
  recipient: Member;
  /** Undefined once the actor has left the list. */
  actor: Member | undefined;
}

/** Resolves to the current members of `listId`, in the order in which they joined. */
async function readListMembers(firestore: Firestore, listId: string): Promise<Member[]> {
  const { docs } = await firestore.collection('members').where('listId', '==', listId).get();
  return docs
    .map((snapshot) => memberSchema.parse(snapshot.data()))
    .sort((first, second) => first.joinedAt - second.joinedAt);
}

/** Returns the kind of notification that `recipient` accepts for `event`, or null. */
function getAcceptedKind({ event, recipient }: Delivery): NotificationKind | null {
  const kind = notificationKindSchema.safeParse(event.kind).data;
  if (kind === undefined || event.isImported || recipient.joinedAt > event.syncedAt) return null;
  return recipient.notify.isEnabled && recipient.notify[kind] ? kind : null;
}

async function notifyRecipient(
  { firestore, notifier, getNowMs, retryDelaysMs }: DeliveryContext,
  { event, recipient, actor }: Delivery,
  kind: NotificationKind,
): Promise<void> {
  const snapshot = await getTaskCollection(firestore, event.listId).doc(event.taskId).get();
  const task = taskDocumentSchema.optional().parse(snapshot.data());
  if (task === undefined || !(await isEventCurrent(firestore, event, task, recipient))) return;

  const isAlert = await startAlertCooldown(firestore, recipient.id, getNowMs());
  const text = getNotificationText(kind, event, actor?.displayName);
  const message = { text, isSilent: !isAlert, taskVersion: task.version };
  const isSent = await sendWithRetry(
    `notification of event ${event.id}`,
    () => notifier.send(recipient.id, kind, task.id, message),
    retryDelaysMs,
  );
  // A dropped alert must not silence the notifications that follow it.
  if (isAlert && !isSent) await cancelAlertCooldown(firestore, recipient.id);
}

async function refreshWidget(
  { notifier, retryDelaysMs }: DeliveryContext,
  { event, recipient }: Delivery,
): Promise<void> {
  await sendWithRetry(
    `widget refresh of event ${event.id}`,
    () => notifier.sendWidgetRefresh(recipient.id),
    retryDelaysMs,
  );
}

/** Sends the actor's partner the notification and the widget refresh of `event`, at most once. */
export async function deliverEvent(context: DeliveryContext, event: ChangeEvent): Promise<void> {
  const members = await readListMembers(context.firestore, event.listId);
  const recipient = members.find((member) => member.id !== event.actor);
  if (!recipient?.pushSubscriptionId) return;

  const actor = members.find((member) => member.id === event.actor);
  const delivery = { event, recipient, actor };
  const kind = getAcceptedKind(delivery);
  if (kind === null && !recipient.hasWidget) return;
  if (!(await claimDelivery(context.firestore, event, context.getNowMs()))) return;

  await Promise.all([
    kind === null ? null : notifyRecipient(context, delivery, kind),
    recipient.hasWidget ? refreshWidget(context, delivery) : null,
  ]);
}

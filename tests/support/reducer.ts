import { applyOperation } from '../../src/domain/reducer/applyOperation';
import { getRequiredEventId } from '../../src/domain/reducer/completion';
import type { ChangeEvent } from '../../src/domain/tasks/changeEvent';
import type { Operation } from '../../src/domain/tasks/operation';
import type { Task } from '../../src/domain/tasks/task';
import { createOperationContext, MEMBER_ID, PARTNER_ID } from './factories';

type ActorOperation = Operation & { isByPartner?: boolean };

export function attributeToPartner(operation: Operation): ActorOperation {
  return { ...operation, isByPartner: true };
}

/** Applies `operations` in order. `event` belongs to the last one, and is null if it had no effect. */
export function applyOperations(initialTask: Task, ...operations: ActorOperation[]) {
  const events = new Map<string | null, ChangeEvent>();
  let task = initialTask;
  let event: ChangeEvent | null = null;
  for (const operation of operations) {
    const context = createOperationContext({
      completionEvent: events.get(getRequiredEventId(task, operation)) ?? null,
      ...(operation.isByPartner && { memberId: PARTNER_ID, partnerId: MEMBER_ID }),
    });
    const result = applyOperation(task, operation, context);
    task = result?.task ?? task;
    event = result?.event ?? null;
    if (event) events.set(event.id, event);
  }
  return { task, event };
}

import type { PushContent } from '../../functions/src/notifications/notifier';

export const PUSH_CONTENT: PushContent = {
  text: 'Sam added Buy milk',
  isSilent: false,
  payload: { kind: 'added', taskId: 'task-1', taskVersion: 1 },
};

import { z } from 'zod';

import { timestampSchema } from '../dates/time';

const mergeStrategySchema = z.enum(['merge', 'discard']);

export const createInviteRequestSchema = z.object({ shouldRegenerateCode: z.boolean().nullish() });
export const invitePreviewRequestSchema = z.object({ code: z.string() });
export const joinListRequestSchema = z.object({
  code: z.string(),
  mergeStrategy: mergeStrategySchema.nullish(),
});
export const leaveListRequestSchema = z.object({ shouldCopyTasks: z.boolean().nullish() });

export const inviteSchema = z.object({ code: z.string(), expiresAt: timestampSchema });
export const invitePreviewSchema = z.object({ inviterName: z.string() });

export type MergeStrategy = z.infer<typeof mergeStrategySchema>;
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;
export type InvitePreviewRequest = z.infer<typeof invitePreviewRequestSchema>;
export type JoinListRequest = z.infer<typeof joinListRequestSchema>;
export type LeaveListRequest = z.infer<typeof leaveListRequestSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

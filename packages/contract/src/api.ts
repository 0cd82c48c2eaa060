import { z } from 'zod';
import { counterSchema, idSchema, tokenSchema } from './field-schemas';
import { inviteSchema, replySchema, storedEventSchema } from './records';

/** Response of `POST /events`. */
export const registrationSchema = z.object({ eventId: idSchema, adminSecret: z.string() });
export type Registration = z.infer<typeof registrationSchema>;

const activeInviteSchema = inviteSchema.extend({
  token: tokenSchema,
  serverRevision: counterSchema,
  hasReply: z.boolean(),
});
export type ActiveInvite = z.infer<typeof activeInviteSchema>;

/** Response of `GET /events/{id}`. */
export const eventSnapshotSchema = z.object({
  event: storedEventSchema,
  invites: z.array(activeInviteSchema),
  revokedTokens: z.array(tokenSchema),
});
export type EventSnapshot = z.infer<typeof eventSnapshotSchema>;

/** Body of `PUT /invites/{token}`. */
export const inviteRequestSchema = inviteSchema.extend({ replacesToken: tokenSchema.optional() });
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

/** Response of `GET /events/{id}/replies`. */
export const replyBatchSchema = z.object({ replies: z.array(replySchema), cursor: counterSchema });
export type ReplyBatch = z.infer<typeof replyBatchSchema>;

/** Body of `POST /events/{id}/ack`. */
export const acknowledgementSchema = z.object({ cursor: counterSchema });

export type ErrorCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'route_not_found'
  | 'event_not_found'
  | 'event_deleted'
  | 'invite_exists'
  | 'invite_revoked'
  | 'invite_limit_exceeded'
  | 'token_limit_exceeded'
  | 'body_too_large'
  | 'rate_limited'
  | 'database_unavailable'
  | 'internal_error';

/** `code` is any string, so that an installed app can read a code that a later server adds. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

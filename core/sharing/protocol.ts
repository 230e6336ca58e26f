import { z } from 'zod';
import { latLngSchema, payloadSchema, titleSchema } from '../map/schema.ts';
import { userText } from '../map/text.ts';
import { codeSchema } from './code.ts';
import { patchSchema } from './patch.ts';

const uuid = z.guid('Expected a uuid');
const version = z.int().min(1);
const timestamp = z.iso.datetime();

export const ERROR_WORDS = [
  'invalid',
  'unauthorized',
  'not_owner',
  'not_found',
  'code_not_found',
  'code_removed',
  'own_map',
  'stale_version',
  'map_deleted',
  'too_large',
  'key_reused',
  'limit_reached',
  'rate_limited',
  'unavailable',
  'internal',
] as const;
export const errorSchema = z.object({ error: z.enum(ERROR_WORDS), message: z.string() });

export const deviceSecretSchema = userText(128).min(32, 'Use at least 32 characters');
export const signInRequestSchema = z.object({ device_secret: deviceSecretSchema.optional() });
export const signInReplySchema = z.object({ user_id: uuid, token: z.string() });

export const uploadRequestSchema = z.object({
  owner_id: uuid,
  title: titleSchema,
  payload: payloadSchema,
  known_version: z.int().min(0).max(1_000_000_000).optional(),
});
export const uploadReplySchema = z.object({
  code: codeSchema,
  version,
  recipients: z.int().min(0),
  updated_at: timestamp,
  share_url: z.string(),
});

export const ownListingSchema = uploadReplySchema.extend({ id: uuid, title: titleSchema });
export const ownSnapshotSchema = ownListingSchema.extend({ payload: payloadSchema });

const versionHeader = z.object({ code: codeSchema, version, title: titleSchema, updated_at: timestamp });
export const snapshotSchema = versionHeader.extend({ payload: payloadSchema });
export const patchEventSchema = versionHeader.extend({ base: version, patch: patchSchema });
export const updateEventSchema = z.union([patchEventSchema, snapshotSchema]);
export const codeMessageSchema = z.object({ code: codeSchema });
export const pushEventSchema = versionHeader.pick({ code: true, version: true, title: true });

export const preferencesSchema = z.object({ notify: z.boolean(), push_token: userText(512).nullable() });
/** `zoom` comes with a place that is too large to be shown at street level. */
export const foundPlaceSchema = latLngSchema.extend({ label: z.string(), zoom: z.number().optional() });

export type ErrorWord = (typeof ERROR_WORDS)[number];
export type ErrorReply = z.infer<typeof errorSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type UploadReply = z.infer<typeof uploadReplySchema>;
export type OwnListing = z.infer<typeof ownListingSchema>;
export type OwnSnapshot = z.infer<typeof ownSnapshotSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type PatchEvent = z.infer<typeof patchEventSchema>;
export type UpdateEvent = z.infer<typeof updateEventSchema>;
export type CodeMessage = z.infer<typeof codeMessageSchema>;
export type PushEvent = z.infer<typeof pushEventSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export type JoinReply = { version: number } | { error: 'not_subscribed' | 'invalid' | 'unavailable' };

export interface SocketAuth {
  token: string;
  patches?: boolean;
}

export interface ClientEvents {
  join: (message: CodeMessage, acknowledge: (reply: JoinReply) => void) => void;
  leave: (message: CodeMessage) => void;
}

export interface ServerEvents {
  'snapshot:updated': (event: UpdateEvent) => void;
  'snapshot:removed': (event: CodeMessage) => void;
  push: (event: PushEvent) => void;
}

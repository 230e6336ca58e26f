import {
  codeSchema,
  contentSchema,
  snapshotSchema,
  titleSchema,
  type LatLng,
  type RoutePoint,
} from '@route-map/core';
import { z } from 'zod';
import type { OwnMapSummary } from '../../stores/ownMapsStore';
import type { ReceivedSummary } from '../../stores/receivedStore';

export const FORMAT = 1;
export const formatSchema = z.literal(FORMAT);

/** A map's tie to the server, made before its first upload is sent. */
const remoteSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** An upload that has had no answer: its idempotency key, and the version that it was sent on top of. */
  unanswered: z.object({ key: z.string(), knownVersion: z.int() }).nullable(),
  shared: z
    .object({
      code: codeSchema,
      version: z.int(),
      shareUrl: z.string(),
      recipients: z.int(),
      uploadedAt: z.number(),
    })
    .nullable(),
});

export const storedOwnMapSchema = z.object({
  format: formatSchema,
  title: titleSchema,
  contents: contentSchema,
  updatedAt: z.number(),
  hasChanges: z.boolean(),
  remote: remoteSchema.nullable(),
});

export const storedReceivedMapSchema = z.object({
  format: formatSchema,
  snapshot: snapshotSchema,
  receivedAt: z.number(),
  seenVersion: z.int(),
  removed: z.boolean(),
});

export type Remote = z.infer<typeof remoteSchema>;
export type StoredOwnMap = z.infer<typeof storedOwnMapSchema>;
export type StoredReceivedMap = z.infer<typeof storedReceivedMapSchema>;

const OUTLINE_POINTS = 24;

function outlineOf(points: RoutePoint[]): LatLng[] {
  const length = Math.min(points.length, OUTLINE_POINTS);
  return Array.from({ length }, (_, step) => {
    const { lat, lng } = points[Math.round((step * (points.length - 1)) / Math.max(1, length - 1))]!;
    return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  });
}

const summarySchema = z.object({
  title: z.string(),
  pointCount: z.number(),
  updatedAt: z.number(),
  // Not point by point, which would be most of the time that a large Library takes to open.
  outline: z.custom<LatLng[]>(Array.isArray),
});

export const ownSummarySchema = summarySchema.extend({
  id: z.string(),
  code: z.string().nullable(),
  hasChanges: z.boolean(),
  remoteId: z.string().nullable(),
});

export const receivedSummarySchema = summarySchema.extend({
  code: z.string(),
  version: z.number(),
  unseen: z.boolean(),
  removed: z.boolean(),
});

export function summariseOwnMap(map: StoredOwnMap, id: string): OwnMapSummary {
  return {
    id,
    title: map.title,
    pointCount: map.contents.points.length,
    updatedAt: map.updatedAt,
    code: map.remote?.shared?.code ?? null,
    hasChanges: map.hasChanges,
    outline: outlineOf(map.contents.points),
    remoteId: map.remote?.id ?? null,
  };
}

export function summariseReceivedMap({ snapshot, seenVersion, removed }: StoredReceivedMap): ReceivedSummary {
  return {
    code: snapshot.code,
    title: snapshot.title,
    pointCount: snapshot.payload.points.length,
    updatedAt: Date.parse(snapshot.updated_at),
    version: snapshot.version,
    unseen: snapshot.version > seenVersion,
    removed,
    outline: outlineOf(snapshot.payload.points),
  };
}

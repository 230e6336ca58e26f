import { hash, randomInt } from 'node:crypto';
import { generateCode, type Payload, type UploadRequest } from '@route-map/core';
import { and, eq, lt, sql } from 'drizzle-orm';
import { asOwner } from '../accounts/queries.ts';
import type { Database } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { countUpload, type Caller } from '../limits/rates.ts';
import type { Settings } from '../settings.ts';
import { recipientCount } from './queries.ts';
import { issuedCodes, snapshots, uploadReceipts } from './tables.ts';

export interface Upload {
  caller: Caller;
  mapId: string;
  body: UploadRequest;
  idempotencyKey: string | undefined;
}

export interface Receipt {
  code: string;
  version: number;
  recipients: number;
  updatedAt: Date;
}

export interface StoredVersion {
  version: number;
  payload: Payload;
}

type Outcome = { receipt: Receipt } & ({ repeated: true } | { repeated: false; replaced?: StoredVersion });

const notOwner = (): Refusal => new Refusal('not_owner', 'Only the maker of a map can upload it.');

async function findReceipt(
  tx: Database,
  userId: string,
  key: string,
  hash: string,
): Promise<Receipt | undefined> {
  const [receipt] = await tx
    .select()
    .from(uploadReceipts)
    .where(and(eq(uploadReceipts.userId, userId), eq(uploadReceipts.key, key)));
  if (receipt && receipt.requestHash !== hash) {
    throw new Refusal('key_reused', 'This Idempotency-Key was used for a different upload.');
  }
  return receipt;
}

/** The map's code and what is stored under it. A map's first upload gets a code here. */
async function claimMap(
  tx: Database,
  settings: Settings,
  { caller: { userId }, mapId }: Upload,
): Promise<{ code: string; stored?: StoredVersion }> {
  // Goes round again when the code was taken, or another user has just claimed the map id.
  for (;;) {
    const { ownerId, version, payload } = snapshots;
    const [known] = await tx
      .select({ code: issuedCodes.code, stored: { ownerId, version, payload } })
      .from(issuedCodes)
      .leftJoin(snapshots, eq(snapshots.code, issuedCodes.code))
      .where(eq(issuedCodes.mapId, mapId));
    if (known) {
      if (!known.stored) throw new Refusal('map_deleted', 'This map was deleted. Share it under a new id.');
      if (known.stored.ownerId !== userId) throw notOwner();
      return { code: known.code, stored: known.stored };
    }

    if ((await tx.$count(snapshots, eq(ownerId, userId))) >= settings.MAX_USER_MAPS) {
      const message = `The limit is ${settings.MAX_USER_MAPS} uploaded maps. Stop sharing one first.`;
      throw new Refusal('limit_reached', message);
    }
    const [issued] = await tx
      .insert(issuedCodes)
      .values({ code: generateCode((limit) => randomInt(limit)), mapId, issuedTo: userId })
      .onConflictDoNothing()
      .returning({ code: issuedCodes.code });
    if (issued) return issued;
  }
}

/** A maker who knows a higher version than the stored one is ahead of a restored backup, as viewers are. */
function nextVersion(stored: number, known: number = stored): number {
  if (known < stored)
    throw new Refusal('stale_version', `Another device has uploaded version ${stored} since.`);
  return known + 1;
}

export async function storeUpload(db: Database, settings: Settings, upload: Upload): Promise<Outcome> {
  const { caller, mapId, body, idempotencyKey: key } = upload;
  const { userId } = caller;
  if (body.owner_id.toLowerCase() !== userId) throw notOwner();
  const requestHash = hash('sha256', JSON.stringify([mapId.toLowerCase(), body]), 'base64url');

  return asOwner(db, userId, async (tx) => {
    // First, since a retry carries a known_version that its own first try has made stale.
    // Receipts go with their snapshot, so the retry of a withdrawn map is refused below.
    const earlier = key === undefined ? undefined : await findReceipt(tx, userId, key, requestHash);
    if (earlier) return { receipt: earlier, repeated: true };

    await countUpload(tx, settings, caller);
    const { code, stored } = await claimMap(tx, settings, upload);
    const version = nextVersion(stored?.version ?? 0, body.known_version);
    const updatedAt = new Date();
    const row = { version, title: body.title, payload: body.payload, updatedAt };
    if (stored) await tx.update(snapshots).set(row).where(eq(snapshots.code, code));
    else await tx.insert(snapshots).values({ ...row, code, ownerId: userId });

    const receipt = { code, version, updatedAt, recipients: await recipientCount(tx, code) };
    if (key !== undefined) await tx.insert(uploadReceipts).values({ ...receipt, userId, key, requestHash });
    return { receipt, repeated: false, replaced: stored };
  });
}

export async function forgetOldReceipts(db: Database): Promise<void> {
  await db.delete(uploadReceipts).where(lt(uploadReceipts.updatedAt, sql`now() - interval '30 days'`));
}

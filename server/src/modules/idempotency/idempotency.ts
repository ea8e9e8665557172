import { and, eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { acquireTransactionLock } from '../../db/queries.js';
import { DomainError } from '../../errors.js';
import { hashToken } from '../auth/tokens.js';
import { decryptText, encryptText } from './encryption.js';
import { idempotencyRecords } from './tables.js';

interface IdempotentRequest {
  key: string;
  /** The method, path and body, which a replay must repeat exactly. */
  content: string;
}

interface StoredResponse {
  status: number;
  body: string;
}

/** Waits for a concurrent request with the same key, then returns the first response if there is one. */
export async function claimIdempotencyKey(
  { db, actor }: ActorContext,
  request: IdempotentRequest,
): Promise<StoredResponse | undefined> {
  const keyHash = hashToken(request.key);
  await acquireTransactionLock(db, `idempotency:${actor.id}:${keyHash}`);
  const [record] = await db
    .select()
    .from(idempotencyRecords)
    .where(and(eq(idempotencyRecords.userId, actor.id), eq(idempotencyRecords.keyHash, keyHash)));
  if (!record) return undefined;
  if (record.requestHash !== hashRequest(request)) {
    throw new DomainError(
      'invalid',
      'idempotency_key_reused',
      'Idempotency-Key was used for a different request',
    );
  }
  return { status: record.status, body: decryptText(record.encryptedBody, request.key) };
}

export async function storeIdempotentResponse(
  { db, actor, now }: ActorContext,
  request: IdempotentRequest,
  response: StoredResponse,
): Promise<void> {
  await db.insert(idempotencyRecords).values({
    companyId: actor.companyId,
    userId: actor.id,
    keyHash: hashToken(request.key),
    requestHash: hashRequest(request),
    status: response.status,
    encryptedBody: encryptText(response.body, request.key),
    createdAt: now,
  });
}

/** The key salts the hash, because a body can hold a password. */
function hashRequest({ key, content }: IdempotentRequest): string {
  return hashToken(`${key} ${content}`);
}

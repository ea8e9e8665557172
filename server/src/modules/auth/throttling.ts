import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context.js';
import { MINUTE_MS } from '../../dates.js';
import { createDatabaseUnavailableError, DomainError } from '../../errors.js';
import { hashToken } from './tokens.js';

const WINDOW_SECONDS = 15 * 60;

/** Attempts per window. The limits per IP address leave room for a whole store behind one router. */
export const ATTEMPT_LIMITS = {
  passwordByEmail: 10,
  passwordByIp: 100,
  resetByEmail: 3,
  resetByIp: 60,
};

/** The key that each limit counts by. */
type AttemptKeys = Partial<Record<keyof typeof ATTEMPT_LIMITS, string>>;

/** Counts on the pool, not on `context.db`, so that a refused request's rollback keeps its count. */
function listCounters({ dependencies }: Context, keys: AttemptKeys) {
  return Object.entries(keys).map(([limitName, key]) => ({
    key: hashToken(key),
    limiter: new RateLimiterPostgres({
      storeClient: dependencies.database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limitName,
      points: ATTEMPT_LIMITS[limitName as keyof AttemptKeys],
      duration: WINDOW_SECONDS,
    }),
  }));
}

/** Counts before the attempt is made, so that concurrent attempts cannot exceed a limit. */
export async function countAttempt(context: Context, keys: AttemptKeys): Promise<void> {
  try {
    for (const { limiter, key } of listCounters(context, keys)) await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw createDatabaseUnavailableError(rejection);
    const retryAfterMinutes = Math.max(1, Math.ceil(rejection.msBeforeNext / MINUTE_MS));
    throw new DomainError(
      'throttled',
      'too_many_attempts',
      `Too many attempts, retryAfterMinutes=${retryAfterMinutes}`,
      { details: { retryAfterMinutes } },
    );
  }
}

/** Decrements the counters for an attempt that succeeded. */
export async function refundAttempt(context: Context, keys: AttemptKeys): Promise<void> {
  for (const { limiter, key } of listCounters(context, keys)) await limiter.reward(key);
}

export async function clearAttempts(context: Context, keys: AttemptKeys): Promise<void> {
  for (const { limiter, key } of listCounters(context, keys)) await limiter.delete(key);
}

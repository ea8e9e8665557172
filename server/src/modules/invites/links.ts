import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { DAY_MS } from '../../dates.js';
import { matchAnyId } from '../../db/queries.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { inviteTokens, type Invite } from './tables.js';

export const INVITE_LIFETIME_DAYS = 7;

export function getInviteExpiry(now: Date): Date {
  return new Date(now.getTime() + INVITE_LIFETIME_DAYS * DAY_MS);
}

/** Adds a token to the invite and returns its link. The token is in the fragment, which no server logs. */
export async function createInviteUrl(
  { db, dependencies }: Context,
  invite: Pick<Invite, 'id' | 'companyId'>,
  shownToId?: string,
): Promise<string> {
  const token = generateToken();
  await db.insert(inviteTokens).values({
    tokenHash: hashToken(token),
    companyId: invite.companyId,
    inviteId: invite.id,
    shownToId,
  });
  return `${dependencies.config.PUBLIC_URL}/invite#token=${token}`;
}

export async function deleteInviteTokens({ db }: Context, inviteIds: string[]): Promise<void> {
  await db.delete(inviteTokens).where(matchAnyId(inviteTokens.inviteId, inviteIds));
}

/** With a link that they copied, a former admin could join as the invited person. Mailed links keep working. */
export async function deleteTokensShownTo({ db }: Context, userId: string): Promise<void> {
  await db.delete(inviteTokens).where(eq(inviteTokens.shownToId, userId));
}

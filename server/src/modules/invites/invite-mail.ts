import { formatDate, getLocalDate } from '../../dates.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMail } from '../../mail/render-mail.js';
import type { InviteDetails } from './invite-details.js';

const roleNames = {
  staff: 'a staff member',
  manager: 'a store manager',
  admin: 'an administrator',
};

export function renderInviteMail(details: InviteDetails, inviteUrl: string): Promise<Mail> {
  const { invite, user, companyName, storeName, invitedByName, timeZone } = details;
  const opening = invitedByName ? `${invitedByName} has invited you` : 'You are invited';
  const position = storeName ? `${roleNames[user.role]} at ${storeName}` : roleNames[user.role];
  const expiryDate = formatDate(getLocalDate(invite.expiresAt, timeZone));
  return renderMail({
    to: user.email,
    subject: `Join ${companyName} on Noren`,
    heading: `Welcome to ${companyName}`,
    paragraphs: [
      `${opening} to join ${companyName} as ${position}.`,
      'Noren is the app for your shifts, goals and training. Open this e-mail on your phone, tap the link and choose a password. It takes about a minute.',
    ],
    action: { label: 'Accept the invite', url: inviteUrl },
    footnote: `This link is only for you and expires on ${expiryDate}. If you were not expecting it, you can ignore this e-mail.`,
  });
}

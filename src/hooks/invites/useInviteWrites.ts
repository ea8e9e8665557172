import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/contexts/FeedbackContext';
import type { ErrorTargetForm } from '@/forms/showFormError';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import type { InviteFilter } from './useInvites';

type Invite = Schemas['Invite'];

/** One key for all invites, so that a queued bulk resend cannot overtake a queued revoke. */
const RECORD_KEY = 'invites';

export const getAddressDraftKey = (invite: Invite) => `invite-address:${invite.id}`;

export function useInviteWrites() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { send, isSending } = useWrite();

  async function resendInvite({ id, email, displayName: name }: Invite) {
    const isConfirmed = await confirm({
      title: t('invites.detail.resendTitle'),
      message: t('invites.detail.resendMessage', { email }),
      confirmLabel: t('invites.detail.resend'),
    });
    if (!isConfirmed) return;
    await send(
      'POST /invites/{id}/resend',
      { path: { id } },
      {
        recordKey: RECORD_KEY,
        label: t('invites.detail.resendLabel', { name }),
        successMessage: t('invites.detail.resent'),
      },
    );
  }

  async function resendInvites(filter: InviteFilter, count: number) {
    const isConfirmed = await confirm({
      title: t('invites.list.resendAllTitle', { count }),
      message: t('invites.list.resendAllMessage'),
      confirmLabel: t('invites.detail.resend'),
    });
    if (!isConfirmed) return;
    await send(
      'POST /invites/resend',
      { body: filter },
      {
        recordKey: RECORD_KEY,
        label: t('invites.list.resendAllLabel'),
        successMessage: t('invites.list.resentAll'),
      },
    );
  }

  async function revokeInvite({ id, displayName: name }: Invite) {
    const isConfirmed = await confirm({
      title: t('invites.detail.revokeTitle'),
      message: t('invites.detail.revokeMessage', { name }),
      confirmLabel: t('invites.detail.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await send(
      'POST /invites/{id}/revoke',
      { path: { id } },
      {
        recordKey: RECORD_KEY,
        label: t('invites.detail.revokeLabel', { name }),
        successMessage: t('invites.detail.revoked'),
      },
    );
  }

  function correctAddress(invite: Invite, email: string, form: ErrorTargetForm<{ email: string }>) {
    return send(
      'PATCH /users/{id}',
      { path: { id: invite.userId }, body: { email } },
      {
        recordKey: RECORD_KEY,
        label: t('invites.detail.correctAddressLabel', { name: invite.displayName }),
        successMessage: t('invites.detail.corrected', { email }),
        draftKey: getAddressDraftKey(invite),
        form,
      },
    );
  }

  return { resendInvite, resendInvites, revokeInvite, correctAddress, isSending };
}

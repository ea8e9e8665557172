import { useSession } from '@/contexts/SessionContext';
import type { InviteFormValues } from '@/forms/inviteForm';
import type { ErrorTargetForm } from '@/forms/showFormError';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';

export const NEW_INVITE_DRAFT_KEY = 'invite:new';

/** The requests that return an invite link, and so are never queued. */
export function useInviteLinks() {
  const { api, drafts } = useSession();
  const { run, isRunning } = useOnlineAction();

  async function createInvite(body: InviteFormValues, form: ErrorTargetForm<InviteFormValues>) {
    const invite = await run(() => api.request('POST /invites', { body }), { form });
    if (invite) void drafts.remove(NEW_INVITE_DRAFT_KEY);
    return invite;
  }

  function createLink(id: string) {
    return run(() => api.request('POST /invites/{id}/link', { path: { id } }));
  }

  return { createInvite, createLink, isRunning };
}

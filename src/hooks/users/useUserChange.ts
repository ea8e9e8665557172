import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import type { ErrorTargetForm } from '@/forms/showFormError';
import type { UserFormValues } from '@/forms/userForms';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ApiError } from '@/services/api/ApiError';
import type { RequestBody, Schemas } from '@/services/api/types';

export type UserChange = RequestBody<'PATCH /users/{id}'>;

export interface UserChangeReview {
  kind: 'edit' | 'disable' | 'enable';
  change: UserChange;
  /** Null when the server could not be reached. */
  preview: Schemas['UserChangePreview'] | null;
}

export const getUserDraftKey = (id: string) => `user:${id}`;

export function useHasPendingUserChange(id: string): boolean {
  return usePendingWrites('PATCH /users/{id}').some(({ input }) => input.path.id === id);
}

/** Changes a user in two steps: `startReview` fetches the effects, and `confirmReview` sends the change. */
export function useUserChange(user: Schemas['User'], form?: ErrorTargetForm<UserFormValues>) {
  const { t } = useTranslation();
  const { api } = useSession();
  const isOnline = useIsOnline();
  const { run, isRunning } = useOnlineAction();
  const { send, isSending } = useWrite();
  const [review, setReview] = useState<UserChangeReview>();
  const path = { id: user.id };

  async function fetchPreview(body: UserChange) {
    if (!isOnline) return null;
    try {
      return await api.request('POST /users/{id}/change-preview', { path, body });
    } catch (error) {
      if (error instanceof ApiError && error.isRetryable) return null;
      throw error;
    }
  }

  async function startReview(kind: UserChangeReview['kind'], change: UserChange) {
    const preview = await run(() => fetchPreview(change), { form, isReadOnly: true });
    if (preview !== undefined) setReview({ kind, change, preview });
  }

  /** Resolves with false if the server refused the change. */
  async function confirmReview({ kind, change }: UserChangeReview): Promise<boolean> {
    const name = user.displayName;
    const outcome = await send(
      'PATCH /users/{id}',
      { path, body: change },
      {
        recordKey: `user:${user.id}`,
        label: t(`users.review.${kind}.label`, { name }),
        successMessage: t(`users.review.${kind}.done`, { name }),
        draftKey: form && getUserDraftKey(user.id),
        form,
      },
    );
    setReview(undefined);
    return outcome.status !== 'refused';
  }

  return {
    review,
    startReview,
    confirmReview,
    cancelReview: () => setReview(undefined),
    isPreviewing: isRunning,
    isSending,
  };
}

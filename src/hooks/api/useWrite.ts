import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { showFormError, type ErrorTargetForm } from '@/forms/showFormError';
import type { ApiError } from '@/services/api/ApiError';
import type { RequestInput, ResponseBody, UntypedInput, WriteEndpoint } from '@/services/api/types';
import type { NewWrite, WriteOutcome } from '@/services/offline/writeTypes';
import { getErrorMessage } from '@/utils/errorMessages';

interface WriteOptions<Values extends FieldValues> extends Omit<
  NewWrite,
  'endpoint' | 'input' | 'draft'
> {
  /** The draft that this write submits. It is removed unless the write is refused or the draft is edited meanwhile. */
  draftKey?: string;
  /** Shown as a toast once the server has accepted the write. */
  successMessage?: string;
  /** Gets the refusal's field errors. */
  form?: ErrorTargetForm<Values>;
  /** Replaces the default handling of a refusal: field errors if possible, otherwise a toast. */
  onRefused?(error: ApiError): void;
}

/** Sends a write through the persisted queue and tells the user what happened to it. */
export function useWrite() {
  const { t } = useTranslation();
  const { queue, drafts } = useSession();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const send = useCallback(
    async <E extends WriteEndpoint, Values extends FieldValues>(
      endpoint: E,
      input: RequestInput<E>,
      { draftKey, successMessage, form, onRefused, ...write }: WriteOptions<Values>,
    ): Promise<WriteOutcome<ResponseBody<E>>> => {
      const value = draftKey && drafts.get(draftKey);
      const draft = draftKey && value !== undefined ? { key: draftKey, value } : undefined;

      if (!write.isAutosave) setIsSending(true);
      const outcome = await queue.enqueue({
        ...write,
        endpoint,
        input: input as UntypedInput,
        draft,
      });
      if (!write.isAutosave) setIsSending(false);

      if (outcome.status === 'refused') {
        const { error } = outcome;
        // The user may have left the form while the request was in flight.
        const visibleForm = isMountedRef.current ? form : undefined;
        if (onRefused) onRefused(error);
        else if (!write.isAutosave && !(visibleForm && showFormError(visibleForm, error)))
          showToast(getErrorMessage(error), 'danger');
      } else {
        if (draft && drafts.get(draft.key) === draft.value) void drafts.remove(draft.key);
        if (outcome.status === 'sent' && successMessage) showToast(successMessage);
        if (outcome.status === 'queued' && successMessage) showToast(t('common.queued'), 'warning');
      }
      return outcome as WriteOutcome<ResponseBody<E>>;
    },
    [drafts, queue, showToast, t],
  );

  return { send, isSending };
}

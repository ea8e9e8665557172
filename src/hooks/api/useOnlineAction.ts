import { use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToast } from '@/contexts/FeedbackContext';
import { SessionContext } from '@/contexts/SessionContext';
import { showFormError, type ErrorTargetForm } from '@/forms/showFormError';
import { ApiError } from '@/services/api/ApiError';
import { reportError } from '@/services/crashReporting';
import { getErrorMessage } from '@/utils/errorMessages';

interface ActionOptions<Values extends FieldValues> {
  /** Gets the error's field errors. */
  form?: ErrorTargetForm<Values>;
  /** Replaces the default handling of an API error: field errors if possible, otherwise a toast. */
  onError?(error: ApiError): void;
  /** Skips refreshing the queries afterwards, for previews and downloads. */
  isReadOnly?: boolean;
}

/**
 * Runs a request that is never queued: one with a password or a token, a preview, an import or an export.
 * Give its button `needsConnection`. `run` resolves with undefined after it has shown an error.
 */
export function useOnlineAction() {
  const session = use(SessionContext);
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  async function run<Result, Values extends FieldValues>(
    action: () => Promise<Result>,
    { form, onError, isReadOnly }: ActionOptions<Values> = {},
  ): Promise<Result | undefined> {
    setIsRunning(true);
    try {
      return await action();
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      if (error instanceof ApiError && onError) onError(error);
      else if (!(error instanceof ApiError && form && showFormError(form, error)))
        showToast(getErrorMessage(error), 'danger');
      return undefined;
    } finally {
      setIsRunning(false);
      if (!isReadOnly) void session?.queryClient.invalidateQueries();
    }
  }

  return { run, isRunning };
}

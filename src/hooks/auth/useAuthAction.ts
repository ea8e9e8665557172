import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { usePlatform } from '@/contexts/PlatformContext';
import { useSessionManager } from '@/contexts/SessionContext';
import { showFormError, type ErrorTargetForm } from '@/forms/showFormError';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import type { ApiError } from '@/services/api/ApiError';
import type { RequestBody, RequestInput } from '@/services/api/types';
import { getErrorMessage } from '@/utils/errorMessages';

type SessionEndpoint = 'POST /auth/login' | 'POST /invites/accept' | 'POST /auth/reset-password';

/**
 * Sends a form's credentials. An error that belongs to no field is kept in `error`, because a message
 * such as "try again in 12 min" must outlast a toast. `handleError` returns true when it has handled the error.
 */
export function useAuthAction<Values extends FieldValues>(
  form: ErrorTargetForm<Values>,
  handleError?: (error: ApiError) => boolean,
) {
  const sessionManager = useSessionManager();
  const { deviceName } = usePlatform();
  const { run, isRunning } = useOnlineAction();
  const [error, setError] = useState<ApiError>();

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    // The keyboard's submit key stays active while the button is disabled.
    if (isRunning) return;
    setError(undefined);
    await run(action, {
      onError(apiError) {
        if (!handleError?.(apiError) && !showFormError(form, apiError)) setError(apiError);
      },
    });
  }

  function startSession<E extends SessionEndpoint>(endpoint: E, body: RequestBody<E>) {
    const input = { body: { ...body, deviceName } } as RequestInput<SessionEndpoint>;
    return runAction(async () =>
      sessionManager.signIn(
        await sessionManager.publicApi.request<SessionEndpoint>(endpoint, input),
      ),
    );
  }

  return {
    runAction,
    startSession,
    isRunning,
    error,
    errorMessage: error && getErrorMessage(error),
  };
}

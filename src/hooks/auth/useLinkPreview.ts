import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSessionManager } from '@/contexts/SessionContext';
import { ApiError } from '@/services/api/ApiError';
import type { ResponseBody } from '@/services/api/types';

const previewEndpoints = {
  invite: 'POST /invites/preview',
  reset: 'POST /auth/reset-password/preview',
} as const;

type LinkKind = keyof typeof previewEndpoints;

export function isLinkGone(error: unknown): boolean {
  return error instanceof ApiError && error.status === 410;
}

/** Reads what a link is for, in a cache of its own: a token must not reach the persisted one. */
export function useLinkPreview<Kind extends LinkKind>(kind: Kind, token: string) {
  const { publicApi } = useSessionManager();
  const [queryClient] = useState(() => new QueryClient());

  // Mounting subscribes the client to connectivity, so that a link opened offline loads on reconnecting.
  useEffect(() => {
    queryClient.mount();
    return () => queryClient.unmount();
  }, [queryClient]);

  const endpoint: (typeof previewEndpoints)[LinkKind] = previewEndpoints[kind];
  return useQuery(
    {
      queryKey: [endpoint, token],
      queryFn: () =>
        publicApi.request(endpoint, { body: { token } }) as Promise<
          ResponseBody<(typeof previewEndpoints)[Kind]>
        >,
      retry: false,
      staleTime: Infinity,
      gcTime: 0,
    },
    queryClient,
  );
}

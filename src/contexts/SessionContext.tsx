import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren } from 'react';
import type { Schemas } from '@/services/api/types';
import type { UserSession } from '@/services/session/openUserSession';
import type { SessionManager } from '@/services/session/SessionManager';
import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);
export const SessionContext = createContext<UserSession | undefined>(undefined);
const CurrentUserContext = createContext<Schemas['CurrentUser'] | undefined>(undefined);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

/** For signed-in screens only. */
export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** For signed-in screens only. */
export function useCurrentUser(): Schemas['CurrentUser'] {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: UserSession }>) {
  const { data: user = session.initialUser } = useQuery(
    { queryKey: ['GET /me', {}], queryFn: () => session.api.request('GET /me', {}) },
    session.queryClient,
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <CurrentUserContext value={user}>{children}</CurrentUserContext>
      </QueryClientProvider>
    </SessionContext>
  );
}

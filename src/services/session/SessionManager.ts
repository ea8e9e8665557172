import { createStore } from 'zustand/vanilla';
import { clearActivity, recordActivity } from '@/services/activity';
import { ApiClient } from '@/services/api/ApiClient';
import type { Schemas } from '@/services/api/types';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { openUserSession, type UserSession } from './openUserSession';

type SessionState =
  | { status: 'restoring'; session?: undefined }
  | { status: 'signedOut'; session?: undefined; wasEndedByServer?: boolean }
  | { status: 'signedIn'; session: UserSession };

/** Owns the device's one session, from the stored token to sign-out. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring' }));
  /** For requests that need no session. */
  readonly publicApi: ApiClient;

  constructor(private readonly services: PlatformServices) {
    this.publicApi = new ApiClient({ baseUrl: services.apiUrl, fetch: services.fetch });
  }

  async restore(): Promise<void> {
    // Whoever launches the app on a shared tablet may not be the person who signed in.
    clearActivity();
    // Android's keystore can lose its key, which leaves the token unreadable: that means signing in again.
    const json = await this.services.tokenStorage.read().catch(() => null);
    if (json) await this.open(JSON.parse(json));
    else this.state.setState({ status: 'signedOut' }, true);
  }

  async signIn(newSession: Schemas['NewSession']): Promise<void> {
    await this.signOut();
    recordActivity();
    await this.services.tokenStorage.write(JSON.stringify(newSession));
    await this.open(newSession);
  }

  async signOut(): Promise<void> {
    const { session } = this.state.getState();
    // Offline, the server's session is left to expire. The token is erased either way.
    session?.api.request('POST /auth/logout', {}).catch(() => undefined);
    await this.end({ wasEndedByServer: false });
  }

  /** Releases timers and subscriptions, and leaves everything stored. */
  close(): void {
    this.state.getState().session?.close();
  }

  private async open(newSession: Schemas['NewSession']): Promise<void> {
    const session = await openUserSession(
      this.services,
      newSession,
      () => void this.end({ wasEndedByServer: true }),
    );
    this.state.setState({ status: 'signedIn', session }, true);
  }

  private async end({ wasEndedByServer }: { wasEndedByServer: boolean }): Promise<void> {
    const { session } = this.state.getState();
    if (!session) return;
    this.state.setState({ status: 'signedOut', wasEndedByServer }, true);
    session.close();
    await Promise.all([this.services.tokenStorage.erase(), session.eraseCache()]);
  }
}

import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { createStore } from 'zustand/vanilla';
import { IncomingLinkContext, type IncomingLinkState } from '@/contexts/IncomingLinkContext';
import { useSessionManager } from '@/contexts/SessionContext';
import { reportError } from '@/services/crashReporting';
import { parseAccessLink } from '@/utils/accessLinks';

function createLinkStore() {
  return createStore<IncomingLinkState>((set) => ({
    link: undefined,
    openLink: (link) => set({ link }),
    dismissLink: () => set({ link: undefined }),
  }));
}

/**
 * Receives invite and reset links. It is above the session, so a link outlasts the sign-out that it asks for,
 * and the launch URL is read once and not again at each sign-in.
 */
export function IncomingLinkProvider({ children }: PropsWithChildren) {
  const sessionManager = useSessionManager();
  const [store] = useState(createLinkStore);
  // Requested while rendering, because a child navigator's effect can replace the current URL first.
  const [initialUrl] = useState(getInitialURL);

  useEffect(() => {
    function handleUrl(url: string | null) {
      const link = parseAccessLink(url ?? '');
      if (link) store.getState().openLink(link);
    }
    initialUrl.then(handleUrl, reportError);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [initialUrl, store]);

  useEffect(
    () =>
      sessionManager.state.subscribe(({ status }, previous) => {
        if (previous.status === 'signedOut' && status === 'signedIn')
          store.getState().dismissLink();
      }),
    [sessionManager, store],
  );

  return <IncomingLinkContext value={store}>{children}</IncomingLinkContext>;
}

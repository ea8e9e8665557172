import type { PropsWithChildren } from 'react';

export function IncomingLinkProvider({ children }: PropsWithChildren) {
  return children;
}

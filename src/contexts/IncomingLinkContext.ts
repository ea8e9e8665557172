import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { AccessLink } from '@/utils/accessLinks';
import { useRequiredContext } from './useRequiredContext';

export interface IncomingLinkState {
  /** The link that is being handled. It is held in memory only. */
  link: AccessLink | undefined;
  openLink(link: AccessLink): void;
  dismissLink(): void;
}

export const IncomingLinkContext = createContext<StoreApi<IncomingLinkState> | undefined>(
  undefined,
);

export function useIncomingLink(): IncomingLinkState {
  return useStore(useRequiredContext(IncomingLinkContext, 'IncomingLinkContext'));
}

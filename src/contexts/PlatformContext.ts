import { createContext } from 'react';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import { useRequiredContext } from './useRequiredContext';

export const PlatformContext = createContext<PlatformServices | undefined>(undefined);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}

import { useNow } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { MINUTE_MS } from '@/utils/dates';

const MAX_MINUTES = 24 * 60;

/** How long the user can still edit the evaluation. It reaches 0 on time even while offline. */
export function useEditMinutesLeft(evaluation: Schemas['MonthlyEvaluation'] | null): number {
  const now = useNow();
  if (!evaluation?.allowedActions.includes('edit')) return 0;
  const minuteCount = Math.ceil((Date.parse(evaluation.locksAt) - now.getTime()) / MINUTE_MS);
  return Math.min(MAX_MINUTES, Math.max(0, minuteCount));
}

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { DayPreference } from '@/utils/shifts';

export const preferenceKinds = ['available', 'off', 'unavailable'] as const;

export const preferenceStyles: Record<DayPreference['kind'], { tone: Tone; icon: IconName }> = {
  available: { tone: 'success', icon: 'check' },
  off: { tone: 'warning', icon: 'coffee' },
  unavailable: { tone: 'danger', icon: 'x' },
};

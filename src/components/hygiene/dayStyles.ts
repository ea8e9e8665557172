import type { IconName } from '@/components/ui/Icon';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';

type StyledStatus = Exclude<Schemas['HygieneDay']['status'], 'none'>;

export const dayStyles: Record<StyledStatus, { tone: Tone; icon: IconName }> = {
  done: { tone: 'success', icon: 'check' },
  flagged: { tone: 'danger', icon: 'flag' },
  resolved: { tone: 'success', icon: 'tool' },
  missed: { tone: 'warning', icon: 'minus' },
  closed: { tone: 'neutral', icon: 'moon' },
  open: { tone: 'info', icon: 'edit-3' },
};

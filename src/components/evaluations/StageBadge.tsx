import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';

type Stage = Schemas['Stage'];

export const stageTones: Record<Stage, Tone> = {
  goals: 'neutral',
  self: 'neutral',
  first: 'info',
  final: 'violet',
  done: 'success',
};

export function StageBadge({ stage, isCancelled }: { stage: Stage; isCancelled?: boolean }) {
  const { t } = useTranslation();
  if (isCancelled) return <Badge label={t('evaluations.cancelled')} icon="slash" />;
  return <Badge label={t(`evaluations.stages.${stage}`)} tone={stageTones[stage]} />;
}

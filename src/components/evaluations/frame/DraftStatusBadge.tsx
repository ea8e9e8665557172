import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { DraftStatus } from '@/hooks/evaluations/useDraftSync';

const appearances: Record<DraftStatus, Omit<BadgeProps, 'label'>> = {
  empty: { tone: 'neutral' },
  local: { tone: 'warning', icon: 'smartphone' },
  pending: { tone: 'neutral', icon: 'upload-cloud' },
  synced: { tone: 'success', icon: 'check' },
  conflict: { tone: 'danger', icon: 'alert-circle' },
};

export function DraftStatusBadge({ status }: { status: DraftStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`evaluations.draft.statuses.${status}`)} {...appearances[status]} />;
}

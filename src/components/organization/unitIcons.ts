import type { IconName } from '@/components/ui/Icon';
import type { UnitKind } from '@/hooks/organization/useOrganization';

export const unitIcons: Record<UnitKind, IconName> = {
  store: 'map-pin',
  grade: 'bar-chart',
  course: 'git-branch',
};

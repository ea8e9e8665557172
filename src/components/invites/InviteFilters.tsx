import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip } from '@/components/ui/Chip';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import type { Schemas } from '@/services/api/types';

type StatusFilter = Schemas['InviteStatusFilter'];

/** Those that need an action from the admin come first. */
const statuses: StatusFilter[] = [
  'not_joined',
  'mail_failed',
  'expired',
  'sending',
  'sent',
  'accepted',
  'revoked',
];

export interface InviteChipFilter {
  status: StatusFilter;
  storeId?: string;
}

interface InviteFiltersProps {
  filter: InviteChipFilter;
  /** Undefined until the list has loaded. */
  counts: Schemas['InviteCounts'] | undefined;
  onChange(filter: InviteChipFilter): void;
}

export function InviteFilters({ filter, counts, onChange }: InviteFiltersProps) {
  const { t } = useTranslation();
  const stores = useOrganization().data?.stores;
  const visibleStatuses = statuses.filter(
    (status) => status === 'not_joined' || status === filter.status || counts?.[status],
  );

  function getLabel(status: StatusFilter): string {
    const name = t(`invites.statuses.${status}`);
    return counts ? t('invites.list.statusCount', { status: name, count: counts[status] }) : name;
  }

  return (
    <ChipRow>
      <FilterChip
        label={t('common.store')}
        options={buildUnitOptions(stores, filter.storeId)}
        value={filter.storeId}
        onChange={(storeId) => onChange({ ...filter, storeId })}
      />
      {visibleStatuses.map((status) => (
        <Chip
          key={status}
          label={getLabel(status)}
          isSelected={status === filter.status}
          onPress={() => onChange({ ...filter, status })}
        />
      ))}
    </ChipRow>
  );
}

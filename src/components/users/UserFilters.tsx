import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip } from '@/components/ui/Chip';
import { useCurrentUser } from '@/contexts/SessionContext';
import { buildUnitOptions, unitKinds, useOrganization } from '@/hooks/organization/useOrganization';
import type { UserFilter } from '@/hooks/users/useUsers';

const statuses = ['active', 'invited', 'disabled'] as const;

export function UserFilters({
  filter,
  onChange,
}: {
  filter: UserFilter;
  onChange(filter: UserFilter): void;
}) {
  const { t } = useTranslation();
  const organization = useOrganization().data;
  const isAdmin = useCurrentUser().role === 'admin';
  const filterKinds = unitKinds.filter((kind) => isAdmin || kind !== 'store');
  return (
    <ChipRow>
      <Chip
        label={t('users.expiringFilter')}
        icon="award"
        isSelected={filter.expiring !== undefined}
        onPress={() => onChange({ ...filter, expiring: filter.expiring ? undefined : 'true' })}
      />
      {filterKinds.map((kind) => (
        <FilterChip
          key={kind}
          label={t(`common.${kind}`)}
          options={buildUnitOptions(organization?.[`${kind}s`], filter[`${kind}Id`])}
          value={filter[`${kind}Id`]}
          onChange={(id) => onChange({ ...filter, [`${kind}Id`]: id })}
        />
      ))}
      <FilterChip
        label={t('users.status')}
        options={statuses.map((value) => ({ value, label: t(`users.statuses.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </ChipRow>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useContentStyle } from '@/components/ui/screenContent';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentUser } from '@/contexts/SessionContext';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import type { ResponseBody, Schemas } from '@/services/api/types';
import { STEPS } from '@/utils/evaluationSteps';

export interface TeamFilters {
  search: string;
  /** Undefined lists every open period. */
  periodId?: string;
  stage?: Schemas['Stage'];
  storeId?: string;
  isOverdue?: boolean;
}

interface TeamFilterBarProps {
  filters: TeamFilters;
  periods: ResponseBody<'GET /evaluations'>['periods'];
  /** The name of the listed period, if there is exactly one. */
  periodLabel: string | undefined;
  onChange(filters: TeamFilters): void;
}

function StoreFilter({ value, onChange }: { value?: string; onChange(storeId?: string): void }) {
  const { t } = useTranslation();
  const options = buildUnitOptions(useOrganization().data?.stores, value);
  return (
    <FilterChip label={t('common.store')} options={options} value={value} onChange={onChange} />
  );
}

export function TeamFilterBar({ filters, periods, periodLabel, onChange }: TeamFilterBarProps) {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentStyle();
  const isAdmin = useCurrentUser().role === 'admin';
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const update = (change: Partial<TeamFilters>) => onChange({ ...filters, ...change });
  const stageOptions = [...STEPS, 'done' as const].map((value) => ({
    value,
    label: t(`evaluations.stages.${value}`),
  }));
  const periodOptions = periods.map(({ id, name, status }) => ({
    value: id,
    label: name,
    description: t(`evaluations.list.periodStatuses.${status}`),
  }));

  return (
    <Column style={{ paddingHorizontal, paddingVertical: 4 }}>
      <SearchField
        label={t('evaluations.list.search')}
        value={filters.search}
        onChange={(search) => update({ search })}
      />
      <ChipRow>
        <Chip
          label={periodLabel ?? t('evaluations.list.openPeriods')}
          isSelected={filters.periodId !== undefined}
          hasMenu
          onPress={() => setIsChoosingPeriod(true)}
        />
        <FilterChip
          label={t('evaluations.list.stage')}
          options={stageOptions}
          value={filters.stage}
          onChange={(stage) => update({ stage })}
        />
        {isAdmin && (
          <StoreFilter value={filters.storeId} onChange={(storeId) => update({ storeId })} />
        )}
        <Chip
          label={t('common.overdue')}
          isSelected={filters.isOverdue === true}
          onPress={() => update({ isOverdue: !filters.isOverdue })}
        />
      </ChipRow>
      {isChoosingPeriod && (
        <OptionSheet<string | undefined>
          title={t('evaluations.list.period')}
          options={[
            { value: undefined, label: t('evaluations.list.openPeriods') },
            ...periodOptions,
          ]}
          value={filters.periodId}
          onChange={(periodId) => update({ periodId })}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </Column>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, FilterChip } from '@/components/ui/Chip';
import { useCurrentUser } from '@/contexts/SessionContext';
import { NO_STORE_ID, type ParticipantFilter } from '@/hooks/periods/useParticipants';
import type { Schemas } from '@/services/api/types';
import { EvaluatorSheet } from './EvaluatorSheet';

const statuses = ['overdue', 'unfinished', 'cancelled'] as const;

interface ParticipantFiltersProps {
  period: Schemas['PeriodDetail'];
  filter: ParticipantFilter;
  /** Of the evaluator in `filter`, once the list has shown it. */
  evaluatorName: string | undefined;
  onChange(change: ParticipantFilter): void;
}

export function ParticipantFilters({
  period,
  filter,
  evaluatorName,
  onChange,
}: ParticipantFiltersProps) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const [isPickingEvaluator, setIsPickingEvaluator] = useState(false);
  return (
    <>
      <ChipRow>
        {isAdmin && (
          <FilterChip
            label={t('common.store')}
            options={period.stores.map(({ store }) => ({
              value: store?.id ?? NO_STORE_ID,
              label: store?.name ?? t('periods.noStore'),
            }))}
            value={filter.storeId}
            onChange={(storeId) => onChange({ storeId })}
          />
        )}
        <FilterChip
          label={t('periods.people.stage')}
          options={period.stages.map(({ stage }) => ({
            value: stage,
            label: t(`evaluations.stages.${stage}`),
          }))}
          value={filter.stage}
          onChange={(stage) => onChange({ stage })}
        />
        <FilterChip
          label={t('periods.people.status')}
          options={statuses.map((value) => ({
            value,
            label: t(`periods.people.statuses.${value}`),
          }))}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
        {filter.evaluatorId && (
          <Chip
            icon="x"
            isSelected
            label={evaluatorName ?? t('periods.people.evaluator')}
            onPress={() => onChange({ evaluatorId: undefined })}
          />
        )}
        {isAdmin && !filter.evaluatorId && (
          <Chip
            hasMenu
            label={t('periods.people.evaluator')}
            onPress={() => setIsPickingEvaluator(true)}
          />
        )}
      </ChipRow>
      {isPickingEvaluator && (
        <EvaluatorSheet
          title={t('periods.people.evaluator')}
          periodId={period.id}
          onChange={({ id }) => onChange({ evaluatorId: id })}
          onClose={() => setIsPickingEvaluator(false)}
        />
      )}
    </>
  );
}

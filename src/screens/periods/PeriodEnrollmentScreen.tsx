import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateCard } from '@/components/periods/CandidateCard';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryList } from '@/components/ui/QueryList';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCandidates, useEnrollment, type CandidateGroup } from '@/hooks/periods/useEnrollment';
import { usePeriod } from '@/hooks/periods/usePeriods';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

function EnrollmentPreview({ period }: { period: Schemas['PeriodDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { missingCount, excludedCount } = period;
  const [group, setGroup] = useState<CandidateGroup>(
    missingCount === 0 && excludedCount > 0 ? 'excluded' : 'included',
  );
  const { query, items } = useCandidates(period.id, group);
  const { enrollPeople, isEnrolling } = useEnrollment(period.id);
  const isStart = period.evaluationCount === 0;

  async function enrollAndReturn() {
    if (await enrollPeople()) navigation.popTo('Periods', { selectedId: period.id });
  }

  return (
    <Screen
      title={t(isStart ? 'periods.enrollment.startTitle' : 'periods.detail.addMissing')}
      subtitle={period.name}
      scrolls={false}
      toolbar={
        <SegmentedControl<CandidateGroup>
          label={t('periods.enrollment.groupLabel')}
          options={[
            { value: 'included', label: t('periods.enrollment.included', { count: missingCount }) },
            {
              value: 'excluded',
              label: t('periods.enrollment.excluded', { count: excludedCount }),
            },
          ]}
          value={group}
          onChange={setGroup}
        />
      }
      footer={
        missingCount > 0 && (
          <Button
            label={t(`periods.enrollment.${isStart ? 'start' : 'add'}`, { count: missingCount })}
            fill
            needsConnection
            isLoading={isEnrolling}
            onPress={enrollAndReturn}
          />
        )
      }
    >
      <QueryList
        key={group}
        query={query}
        items={items}
        getKey={({ userId }) => userId}
        header={!!items?.length && <Hint message={t(`periods.enrollment.${group}Hint`)} />}
        empty={{
          icon: 'user-check',
          title: t(`periods.enrollment.${group}EmptyTitle`),
          message: t(`periods.enrollment.${group}EmptyMessage`),
        }}
        renderItem={(candidate) => <CandidateCard candidate={candidate} />}
      />
    </Screen>
  );
}

export function PeriodEnrollmentScreen() {
  const { t } = useTranslation();
  const query = usePeriod(useRouteParams<'PeriodEnrollment'>().periodId);
  return (
    <QueryScreen title={t('periods.enrollment.startTitle')} query={query}>
      {(period) => <EnrollmentPreview period={period} />}
    </QueryScreen>
  );
}

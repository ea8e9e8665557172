import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentGradeCriteria, NextGradeCriteria } from '@/components/criteria/GradeCriteria';
import { Hint } from '@/components/ui/Banner';
import { COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMyCriteria } from '@/hooks/criteria/useCriteriaSets';
import { useIsWide } from '@/hooks/useIsWide';
import { useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';

export function MyCriteriaScreen() {
  const { t } = useTranslation();
  const query = useMyCriteria();
  const isWide = useIsWide();
  const [view, setView] = useState<'current' | 'next'>(
    useRouteParams<'MyCriteria'>()?.view ?? 'current',
  );

  function renderGrades({ gradeName, courseName, criteria, nextGrade }: Schemas['MyCriteria']) {
    if (gradeName === null || courseName === null) {
      return (
        <EmptyState
          icon="target"
          title={t('criteria.mine.unassignedTitle')}
          message={t('criteria.mine.unassignedMessage')}
        />
      );
    }
    const current = <CurrentGradeCriteria gradeName={gradeName} criteria={criteria} />;
    if (!nextGrade) {
      return (
        <>
          {current}
          {criteria.length > 0 && <Hint icon="award" message={t('criteria.mine.topGrade')} />}
        </>
      );
    }
    const next = <NextGradeCriteria {...nextGrade} />;
    if (!isWide) return view === 'next' ? next : current;
    return (
      <Row gap={24} align="flex-start">
        <Column fill>{current}</Column>
        <Column fill>{next}</Column>
      </Row>
    );
  }

  const { gradeName, courseName, nextGrade } = query.data ?? {};
  return (
    <Screen
      title={t('criteria.mine.title')}
      subtitle={joinDetails(gradeName, courseName)}
      maxWidth={nextGrade ? COLUMNS_MAX_WIDTH : undefined}
      scrollKey={view}
      onRefresh={query.refetch}
      toolbar={
        nextGrade &&
        !isWide && (
          <SegmentedControl<typeof view>
            label={t('common.grade')}
            options={[
              { value: 'current', label: t('criteria.mine.current', { name: gradeName }) },
              { value: 'next', label: t('criteria.mine.next', { name: nextGrade.gradeName }) },
            ]}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      <QueryView query={query}>{renderGrades}</QueryView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { unitIcons } from '@/components/organization/unitIcons';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useReportEmptyList } from '@/contexts/PaneContext';
import { useCriteriaCoverage } from '@/hooks/criteria/useCriteriaSets';
import { useCriteriaExport } from '@/hooks/criteria/useCriteriaSpreadsheet';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Selection } from '@/navigation/ListDetail';
import { useAppNavigation } from '@/navigation/types';
import { CoverageMatrix } from './CoverageMatrix';
import { IntroCard } from './IntroCard';

function SetupTools({ hasPublishedSets }: { hasPublishedSets: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { exportCriteria, isExporting } = useCriteriaExport();
  return (
    <ListGroup title={t('criteria.tools.title')}>
      {hasPublishedSets && (
        <ListRow
          icon="layout"
          tone="violet"
          title={t('criteria.template.title')}
          description={t('criteria.tools.template')}
          onPress={() => navigation.navigate('CriteriaTemplate')}
        />
      )}
      <ListRow
        icon="upload"
        title={t('criteria.import.title')}
        description={t('criteria.tools.import')}
        onPress={() => navigation.navigate('CriteriaImport')}
      />
      {hasPublishedSets && (
        <ListRow
          icon="download"
          title={t('criteria.export.title')}
          description={t(isOnline ? 'criteria.tools.export' : 'common.needsConnection')}
          isDisabled={!isOnline || isExporting}
          hidesChevron
          onPress={exportCriteria}
        />
      )}
      <ListRow
        icon={unitIcons.grade}
        tone="success"
        title={t('organization.grade.title')}
        description={t('criteria.tools.grades')}
        onPress={() => navigation.navigate('Grades')}
      />
      <ListRow
        icon={unitIcons.course}
        tone="success"
        title={t('organization.course.title')}
        description={t('criteria.tools.courses')}
        onPress={() => navigation.navigate('Courses')}
      />
    </ListGroup>
  );
}

function TemplateOffer() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IntroCard
      icon="target"
      title={t('criteria.coverage.emptyTitle')}
      message={t('criteria.coverage.emptyMessage')}
    >
      <Button
        label={t('criteria.coverage.startFromTemplate')}
        onPress={() => navigation.navigate('CriteriaTemplate')}
      />
    </IntroCard>
  );
}

export function CoveragePane(selection: Selection) {
  const { t } = useTranslation();
  const { query, rows } = useCriteriaCoverage();
  const cells = query.data?.cells ?? [];
  const publishedCount = cells.filter((cell) => cell.version > 0).length;
  useReportEmptyList(query.data?.cells.length === 0);

  return (
    <Screen
      title={t('criteria.title')}
      subtitle={
        cells.length > 0
          ? t('criteria.coverage.subtitle', { publishedCount, setCount: cells.length })
          : undefined
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ uncoveredUserCount, allowedActions }) => {
          const canEdit = allowedActions.includes('edit');
          if (!canEdit && publishedCount === 0) {
            return (
              <EmptyState
                icon="target"
                title={t('criteria.coverage.emptyManagerTitle')}
                message={t('criteria.coverage.emptyManagerMessage')}
              />
            );
          }
          return (
            <>
              {uncoveredUserCount > 0 && (
                <Banner
                  tone="warning"
                  message={t('criteria.coverage.uncovered', { count: uncoveredUserCount })}
                />
              )}
              {publishedCount === 0 && <TemplateOffer />}
              {cells.length > 0 && <CoverageMatrix rows={rows} {...selection} />}
              {canEdit ? (
                <SetupTools hasPublishedSets={publishedCount > 0} />
              ) : (
                <Hint message={t('criteria.coverage.storeCounts')} />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

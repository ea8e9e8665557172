import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import type { ParticipantFilter } from '@/hooks/periods/useParticipants';
import { usePeriodExport } from '@/hooks/periods/usePeriodResults';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { StageSummary } from './StageSummary';

interface PeriodProps {
  period: Schemas['PeriodDetail'];
}

/** The figures above the stores. */
export function PeriodFigures(props: PeriodProps & { onOpen(filter: ParticipantFilter): void }) {
  const { period, onOpen } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {period.missingCount > 0 && (
        <Banner icon="user-plus" message={t('periods.detail.missing', { count: period.missingCount })}>
          <Button
            label={t('periods.detail.addMissing')}
            isCompact
            onPress={() => navigation.navigate('PeriodEnrollment', { periodId: period.id })}
          />
        </Banner>
      )}
      <StageSummary period={period} onOpen={(stage) => onOpen({ stage })} />
      <Row align="stretch">
        <FigureCard
          label={t('periods.detail.people')}
          value={period.evaluationCount}
          onPress={() => onOpen({})}
        />
        <FigureCard
          label={t('periods.detail.overdue')}
          value={period.overdueCount}
          tone={period.overdueCount > 0 ? 'danger' : undefined}
          onPress={() => onOpen({ status: 'overdue' })}
        />
        <FigureCard
          label={t('periods.detail.cancelled')}
          value={period.cancelledCount}
          onPress={() => onOpen({ status: 'cancelled' })}
        />
      </Row>
    </>
  );
}

export function PeriodResultLinks({ period }: PeriodProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { exportResults, isExporting } = usePeriodExport(period);
  const params = { periodId: period.id };
  const waitingCount = period.stages.find(({ stage }) => stage === 'final')?.count ?? 0;
  const exportHint = t(isExporting ? 'periods.detail.exporting' : 'periods.detail.exportHint');

  return (
    <Section title={t('periods.detail.results')}>
      <ListGroup>
        <ListRow
          icon="bar-chart-2"
          title={t('periods.calibration.title')}
          description={t('periods.detail.calibrationHint')}
          onPress={() => navigation.navigate('PeriodCalibration', params)}
        />
        {period.allowedActions.includes('finalize') && (
          <ListRow
            icon="check-square"
            tone="violet"
            title={t('periods.finalization.title')}
            description={t('periods.detail.finalizeHint', { count: waitingCount })}
            onPress={() => navigation.navigate('PeriodFinalization', params)}
          />
        )}
        <ListRow
          icon="share"
          tone="success"
          title={t('periods.detail.export')}
          description={isOnline ? exportHint : t('common.needsConnection')}
          isDisabled={!isOnline || isExporting}
          hidesChevron
          onPress={exportResults}
        />
      </ListGroup>
    </Section>
  );
}

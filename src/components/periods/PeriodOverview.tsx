import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import type { ParticipantFilter } from '@/hooks/periods/useParticipants';
import { usePeriodExport } from '@/hooks/periods/usePeriodResults';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { DeadlineList } from './DeadlineList';
import { StageSummary } from './StageSummary';

const TWO_COLUMN_MIN_WIDTH = 640;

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
        <Banner
          icon="user-plus"
          message={t('periods.detail.missing', { count: period.missingCount })}
        >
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

function PeriodResultLinks({ period }: PeriodProps) {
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

/** The deadlines and the way to the results, side by side where there is room. */
export function PeriodSections({ period }: PeriodProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth();
  const isWide = width >= TWO_COLUMN_MIN_WIDTH;
  return (
    <Column style={isWide && styles.columns} onLayout={onLayout}>
      <Column fill={isWide}>
        <Section title={t('periods.form.deadlines')}>
          <DeadlineList period={period} />
        </Section>
      </Column>
      {period.allowedActions.includes('calibrate') && (
        <Column fill={isWide}>
          <PeriodResultLinks period={period} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });

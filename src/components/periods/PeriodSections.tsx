import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { usePeriodExport } from '@/hooks/periods/usePeriodResults';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { DeadlineList } from './DeadlineList';

const SIDE_BY_SIDE_MIN_WIDTH = 640;

interface PeriodProps {
  period: Schemas['PeriodDetail'];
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
  const isSideBySide = width >= SIDE_BY_SIDE_MIN_WIDTH;
  return (
    <Column style={isSideBySide && styles.columns} onLayout={onLayout}>
      <Column fill={isSideBySide}>
        <Section title={t('periods.form.deadlines')}>
          <DeadlineList period={period} />
        </Section>
      </Column>
      {period.allowedActions.includes('calibrate') && (
        <Column fill={isSideBySide}>
          <PeriodResultLinks period={period} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });

import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import type { ParticipantFilter } from '@/hooks/periods/useParticipants';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { StageSummary } from './StageSummary';

interface PeriodFiguresProps {
  period: Schemas['PeriodDetail'];
  onOpen(filter: ParticipantFilter): void;
}

/** The figures above the stores. */
export function PeriodFigures({ period, onOpen }: PeriodFiguresProps) {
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

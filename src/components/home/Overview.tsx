import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Card, FigureCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { StageBar } from './StageBar';

function PeriodProgressCard({ period }: { period: Schemas['HomePeriodProgress'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stageCounts, overdueCount } = period;
  const totalCount = Object.values(stageCounts).reduce((sum, count) => sum + count, 0);
  return (
    <Card onPress={() => navigation.navigate('Periods', { selectedId: period.id })}>
      <Row>
        <CaptionedText
          variant="cardTitle"
          text={period.name}
          caption={t('home.tasks.doneOfTotal', { doneCount: stageCounts.done, totalCount })}
        />
        {overdueCount > 0 && (
          <Badge label={t('home.overview.overdueCount', { count: overdueCount })} tone="danger" />
        )}
      </Row>
      <StageBar stageCounts={stageCounts} />
    </Card>
  );
}

export function Overview({
  overview: { periods, hygiene },
}: {
  overview: Schemas['HomeOverview'];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';

  const isEveryStoreChecked = hygiene.submittedCount === hygiene.storeCount;
  const storeValue = t(isEveryStoreChecked ? 'home.overview.checkDone' : 'home.overview.checkOpen');
  const companyValue = t('home.overview.fraction', {
    doneCount: hygiene.submittedCount,
    totalCount: hygiene.storeCount,
  });

  return (
    <Section title={t(isAdmin ? 'home.overview.company' : 'home.overview.team')}>
      {periods.map((period) => (
        <PeriodProgressCard key={period.id} period={period} />
      ))}
      {hygiene.storeCount > 0 && (
        <Row gap={12} align="stretch">
          <FigureCard
            label={t(isAdmin ? 'home.overview.checksToday' : 'home.overview.checkToday')}
            value={isAdmin ? companyValue : storeValue}
            tone={isEveryStoreChecked ? 'success' : undefined}
            onPress={() => navigation.navigate('Hygiene', { view: 'today' })}
          />
          <FigureCard
            label={t('home.overview.openFlags')}
            value={hygiene.flagCount}
            tone={hygiene.flagCount > 0 ? 'danger' : 'success'}
            onPress={() => navigation.navigate('Hygiene', { view: 'flagged' })}
          />
        </Row>
      )}
    </Section>
  );
}

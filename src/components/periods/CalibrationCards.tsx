import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { formatScore, joinDetails } from '@/utils/format';
import { RatingBar, RatingColumns } from './RatingCharts';

export function CompanyCard({ calibration }: { calibration: Schemas['Calibration'] }) {
  const { t } = useTranslation();
  const { company, finalizedCount } = calibration;
  return (
    <Card>
      <Row align="flex-start">
        <Column gap={2} fill>
          <Text role="heading" variant="section">
            {t('periods.calibration.company')}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              t('periods.calibration.scoredCount', { count: company.count }),
              t('periods.calibration.finalizedCount', { count: finalizedCount }),
            )}
          </Text>
        </Column>
        <Column gap={0} align="flex-end">
          <Text variant="figure">{formatScore(company.averageScore ?? 0)}</Text>
          <Text variant="caption" color="secondary">
            {t('periods.calibration.average')}
          </Text>
        </Column>
      </Row>
      <RatingColumns ratings={company.ratings} />
      {finalizedCount < company.count && (
        <Hint message={t('periods.calibration.provisionalHint')} />
      )}
    </Card>
  );
}

interface GroupCardProps {
  name: string;
  distribution: Schemas['RatingDistribution'];
  leading: ReactNode;
  badge?: ReactNode;
  isMarked?: boolean;
  onPress(): void;
}

/** The ratings of one store or evaluator. */
export function GroupCard(props: PropsWithChildren<GroupCardProps>) {
  const { name, distribution, leading, badge, isMarked, onPress, children } = props;
  const { t } = useTranslation();
  return (
    <Card edge={isMarked ? 'warning' : undefined} onPress={onPress}>
      <Row gap={12}>
        {leading}
        <Column gap={2} fill>
          <Text variant="cardTitle">{name}</Text>
          <Row wrap gap={6}>
            <Text variant="caption" color="secondary">
              {t('periods.calibration.scoredCount', { count: distribution.count })}
            </Text>
            {badge}
          </Row>
        </Column>
        <Text variant="heading">{formatScore(distribution.averageScore ?? 0)}</Text>
      </Row>
      <RatingBar ratings={distribution.ratings} />
      {children}
    </Card>
  );
}

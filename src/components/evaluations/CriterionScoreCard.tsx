import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ScoreLevelList, type ScoreInputProps } from './ScoreLevelList';

/** One criterion as the evaluated person scores it. Children, such as a note field, go below the scores. */
export function CriterionScoreCard({ children, ...props }: PropsWithChildren<ScoreInputProps>) {
  const { t } = useTranslation();
  const { title, description, weight } = props.criterion;
  return (
    <Card>
      <Column gap={4}>
        <Row align="flex-start">
          <Text role="heading" variant="section" fill>
            {title}
          </Text>
          <Badge label={t('evaluations.weight', { weight })} />
        </Row>
        <Text color="secondary">{description || t('evaluations.self.question')}</Text>
      </Column>
      <ScoreLevelList {...props} />
      {children}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Evaluation } from '@/utils/evaluationSteps';

const tips = [
  { key: 'choose', icon: 'list', tone: 'info' },
  { key: 'saved', icon: 'save', tone: 'success' },
  { key: 'reader', icon: 'eye', tone: 'violet' },
] as const;

export function SelfIntro({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap={4}>
        <Text role="heading" variant="section">
          {t('evaluations.self.introTitle')}
        </Text>
        <Text color="secondary">
          {t('evaluations.self.intro', { count: evaluation.criteria.length })}
        </Text>
      </Column>
      {tips.map(({ key, icon, tone }) => (
        <Row key={key} gap={12}>
          <IconTile name={icon} tone={tone} />
          <Text fill>
            {t(`evaluations.self.tips.${key}`, { evaluator: evaluation.evaluatorName })}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

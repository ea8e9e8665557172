import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';

export function GoalsCard({ goals, grows }: { goals: Schemas['Goal'][]; grows?: boolean }) {
  const { t } = useTranslation();
  return (
    <Card style={grows && { flexGrow: 1 }}>
      <Column gap={6}>
        <Row gap={6}>
          <Icon name="target" size={16} />
          <Text role="heading" variant="caption" color="secondary">
            {t('evaluations.titles.goals')}
          </Text>
        </Row>
        {goals.map(({ text, weight }, index) => (
          <Row key={index} align="flex-start" gap={12}>
            <Text fill>{text}</Text>
            <Text color="secondary">{t('evaluations.percent', { weight })}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

interface CompletionCardProps {
  title: string;
  /** Undefined while loading. */
  counts: { completedCount: number; userCount: number } | undefined;
  onPress?(): void;
}

export function CompletionCard({ title, counts, onPress }: CompletionCardProps) {
  const { t } = useTranslation();
  const { completedCount = 0, userCount = 0 } = counts ?? {};
  const summary = t('learning.videos.completedOf', { completedCount, totalCount: userCount });
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <IconTile name="users" tone="success" />
        <Column gap={2} fill>
          <Text variant="cardTitle">{title}</Text>
          {counts && <Text color="secondary">{summary}</Text>}
        </Column>
        {onPress && <Icon name="chevron-right" />}
      </Row>
      {counts && (
        <ProgressBar label={summary} fraction={completedCount / userCount} tone="success" />
      )}
    </Card>
  );
}

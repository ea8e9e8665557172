import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { MailStatusLines } from './MailStatusLines';

export function InviteProgressCard({ counts }: { counts: Schemas['InviteCounts'] }) {
  const { t } = useTranslation();
  const totalCount = counts.accepted + counts.not_joined;
  if (totalCount === 0) return null;

  const fraction = counts.accepted / totalCount;
  const label = t('invites.list.joined', { joinedCount: counts.accepted, totalCount });
  return (
    <Card>
      <Row>
        <Text variant="cardTitle" fill>
          {label}
        </Text>
        <Text variant="label" color="success">
          {t('invites.list.percent', { percent: Math.floor(fraction * 100) })}
        </Text>
      </Row>
      <ProgressBar label={label} fraction={fraction} tone="success" />
      <MailStatusLines counts={counts} />
    </Card>
  );
}

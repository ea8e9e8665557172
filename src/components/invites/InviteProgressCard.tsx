import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';

/** Says how much mail is still on its way or has failed. It renders nothing once all of it is delivered. */
export function MailStatusLines({ counts }: { counts: Schemas['InviteCounts'] }) {
  const { t } = useTranslation();
  return (
    <>
      {counts.sending > 0 && (
        <Row>
          <Icon name="send" size={16} />
          <Text color="secondary" fill>
            {t('invites.list.sending', { count: counts.sending })}
          </Text>
        </Row>
      )}
      {counts.mail_failed > 0 && (
        <Row>
          <Icon name="alert-circle" size={16} color="error" />
          <Text color="error" fill>
            {t('invites.list.failed', { count: counts.mail_failed })}
          </Text>
        </Row>
      )}
    </>
  );
}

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

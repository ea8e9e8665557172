import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useInvites } from '@/hooks/invites/useInvites';
import { MailStatusLines } from './MailStatusLines';

/** Follows the mails of a finished import as they go out. */
export function ImportProgressCard({
  importId,
  totalCount,
}: {
  importId: string;
  totalCount: number;
}) {
  const { t } = useTranslation();
  const { counts } = useInvites({ importId, limit: 1 });
  const sentCount = counts ? totalCount - counts.sending - counts.mail_failed : 0;
  const label = t('invites.import.mailProgress', { sentCount, totalCount });
  return (
    <Card>
      <Row gap={12}>
        <IconTile name="check" tone="success" size={48} isRound />
        <Column gap={2} fill>
          <Text role="heading" variant="section">
            {t('invites.import.doneTitle', { count: totalCount })}
          </Text>
          <Text color="secondary" aria-live="polite">
            {label}
          </Text>
        </Column>
      </Row>
      <ProgressBar label={label} fraction={sentCount / totalCount} tone="success" />
      {counts && <MailStatusLines counts={counts} />}
      {sentCount < totalCount && <Hint message={t('invites.import.mailContinues')} />}
    </Card>
  );
}

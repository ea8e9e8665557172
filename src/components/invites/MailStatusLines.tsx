import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';

/** The counts of unsent and of failed mails. It renders nothing when both are 0. */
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

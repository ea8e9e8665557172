import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { InviteWithPending } from '@/hooks/invites/useInvites';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { formatInstantDate, joinDetails } from '@/utils/format';
import { InviteStatusBadge } from './InviteStatusBadge';

interface InviteCardProps {
  invite: InviteWithPending;
  isSelected: boolean;
  onPress(): void;
}

function describeLatestDate(
  { status, usedAt, revokedAt, expiresAt }: Schemas['Invite'],
  timeZone: string,
): string {
  if (usedAt) return i18n.t('invites.dates.joined', { date: formatInstantDate(usedAt, timeZone) });
  if (revokedAt)
    return i18n.t('invites.dates.revoked', { date: formatInstantDate(revokedAt, timeZone) });
  const date = formatInstantDate(expiresAt, timeZone, 'short');
  return i18n.t(status === 'expired' ? 'invites.dates.expired' : 'invites.dates.expires', { date });
}

export function InviteCard({ invite, ...cardProps }: InviteCardProps) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { displayName, email, role, storeName } = invite;
  return (
    <Card {...cardProps} style={styles.card}>
      <Row gap={12}>
        <Avatar name={displayName} />
        <Column gap={2} fill>
          <Row align="flex-start">
            <Text variant="label" numberOfLines={2} fill>
              {displayName}
            </Text>
            <InviteStatusBadge invite={invite} />
          </Row>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {email}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              role !== 'staff' && t(`common.roles.${role}`),
              storeName,
              describeLatestDate(invite, timeZone),
            )}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12, paddingHorizontal: 14 } });

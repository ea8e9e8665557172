import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { expiryTones, RoleBadge, StatusBadge } from './UserBadges';

interface UserCardProps {
  user: Schemas['UserSummary'];
  description: string;
  isSelected: boolean;
  onPress(): void;
}

function ExpiryMark({ expiry }: { expiry: Schemas['QualificationExpiry'] }) {
  const { t } = useTranslation();
  const tone = expiryTones[expiry.status];
  return (
    <Row gap={4}>
      <Icon name="alert-triangle" size={12} color={tone} />
      <Text variant="caption" color={tone} fill>
        {expiry.status === 'expired'
          ? t('users.expiry.listExpired')
          : t('users.expiry.listExpiring', { count: expiry.daysLeft })}
      </Text>
    </Row>
  );
}

export function UserCard({ user, description, isSelected, onPress }: UserCardProps) {
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <Avatar name={user.displayName} size={44} />
      <Column gap={2} fill>
        <Row>
          <Text variant="cardTitle" numberOfLines={2} fill>
            {user.displayName}
          </Text>
          {user.status !== 'active' && <StatusBadge status={user.status} />}
          {user.status === 'active' && user.role !== 'staff' && (
            <RoleBadge role={user.role} isShort />
          )}
        </Row>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
        {user.expiry && <ExpiryMark expiry={user.expiry} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, paddingHorizontal: 14 },
});

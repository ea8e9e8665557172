import { useTranslation } from 'react-i18next';
import { unitIcons } from '@/components/organization/unitIcons';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { unitKinds } from '@/hooks/organization/useOrganization';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatDate } from '@/utils/format';
import { RoleBadge, StatusBadge } from './UserBadges';

export function ProfileSummary({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Column gap={10} align="center">
        <Avatar name={profile.displayName} size={80} />
        <Column gap={2} style={styles.identity}>
          <Text role="heading" variant="heading" align="center">
            {profile.displayName}
          </Text>
          <Text color="secondary" align="center" selectable>
            {profile.email}
          </Text>
        </Column>
        <Row wrap justify="center">
          <RoleBadge role={profile.role} />
          <StatusBadge status={profile.status} />
          {profile.joinedDate && (
            <Text variant="caption" color="secondary">
              {t('users.profile.joined', { date: formatDate(profile.joinedDate, 'medium') })}
            </Text>
          )}
        </Row>
      </Column>
      <Row align="stretch">
        {unitKinds.map((kind) => (
          <Column key={kind} accessible gap={2} align="center" fill style={styles.fact}>
            <Row gap={4}>
              <Icon name={unitIcons[kind]} size={14} />
              <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
                {t(`common.${kind}`)}
              </Text>
            </Row>
            <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
              {profile[`${kind}Name`] ?? t('users.profile.notSet')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 16, paddingTop: 20 },
  identity: { alignSelf: 'stretch' },
  fact: {
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));

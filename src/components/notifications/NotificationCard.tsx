import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { formatTimeAgo } from '@/utils/format';

const subjectIcons: Record<Schemas['Notification']['subjectType'], { icon: IconName; tone: Tone }> =
  {
    evaluation: { icon: 'award', tone: 'info' },
    period: { icon: 'flag', tone: 'info' },
    shift_preference: { icon: 'calendar', tone: 'violet' },
    my_shifts: { icon: 'clock', tone: 'success' },
    hygiene_check: { icon: 'alert-triangle', tone: 'danger' },
    user: { icon: 'user', tone: 'warning' },
  };

interface NotificationCardProps {
  notification: Schemas['Notification'] & { isUnread: boolean };
  isSelected: boolean;
  onPress(): void;
}

export function NotificationCard({ notification, ...cardProps }: NotificationCardProps) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { title, body, subjectType, createdAt, isUnread } = notification;
  const { icon, tone } = subjectIcons[subjectType];
  return (
    <Card edge={isUnread ? 'info' : undefined} {...cardProps}>
      <Row gap={12} align="flex-start">
        <IconTile name={icon} tone={isUnread ? tone : 'neutral'} />
        <Column gap={4} fill>
          <Text variant="label">{title}</Text>
          <Text color="secondary">{body}</Text>
          <Row>
            <Text variant="caption" color="secondary" fill>
              {formatTimeAgo(createdAt, timeZone)}
            </Text>
            {isUnread && <Badge label={t('notifications.unread')} tone="info" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

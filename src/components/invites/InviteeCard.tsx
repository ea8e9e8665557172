import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';

export function InviteeCard({ invite }: { invite: Schemas['Invite'] }) {
  const { t } = useTranslation();
  const career = joinDetails(invite.gradeName, invite.courseName);
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={invite.displayName} size={48} />
        <Column gap={2} fill>
          <Text variant="section">{invite.displayName}</Text>
          <Text color="secondary" selectable>
            {invite.email}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Badge icon="user" label={t(`common.roles.${invite.role}`)} />
        {invite.storeName !== null && <Badge icon="map-pin" label={invite.storeName} />}
        {career !== '' && <Badge icon="award" label={career} />}
      </Row>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import type { InviteWithPending } from '@/hooks/invites/useInvites';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';

const statusTones: Record<Schemas['InviteStatus'], Tone> = {
  sending: 'neutral',
  sent: 'info',
  mail_failed: 'danger',
  accepted: 'success',
  expired: 'warning',
  revoked: 'neutral',
};

export function InviteStatusBadge({ invite }: { invite: InviteWithPending }) {
  const { t } = useTranslation();
  const { status, isPending } = invite;
  return isPending ? (
    <PendingBadge />
  ) : (
    <Badge label={t(`invites.statuses.${status}`)} tone={statusTones[status]} />
  );
}

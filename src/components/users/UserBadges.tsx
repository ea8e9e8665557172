import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Schemas } from '@/services/api/types';

const roleTones = { staff: 'neutral', manager: 'info', admin: 'violet' } as const;
const statusTones = { active: 'success', invited: 'warning', disabled: 'neutral' } as const;

export const expiryTones = { expiring: 'warning', expired: 'danger' } as const;

export function RoleBadge({ role, isShort }: { role: Schemas['Role']; isShort?: boolean }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(isShort ? `users.shortRoles.${role}` : `common.roles.${role}`)}
      tone={roleTones[role]}
    />
  );
}

export function StatusBadge({ status }: { status: Schemas['UserStatus'] }) {
  const { t } = useTranslation();
  return <Badge label={t(`users.statuses.${status}`)} tone={statusTones[status]} />;
}

export function ExpiryBadge({ expiry }: { expiry: Schemas['QualificationExpiry'] | null }) {
  const { t } = useTranslation();
  if (!expiry) return <Badge label={t('users.expiry.valid')} tone="success" />;
  const label =
    expiry.status === 'expired'
      ? t('users.expiry.expired')
      : t('users.expiry.expiring', { count: expiry.daysLeft });
  return <Badge label={label} tone={expiryTones[expiry.status]} />;
}

import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useHasPendingUserChange } from '@/hooks/users/useUserChange';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatDate } from '@/utils/format';

function ExpiryBanner({ qualifications }: Pick<Schemas['UserProfile'], 'qualifications'>) {
  const { t } = useTranslation();
  const lines = qualifications.flatMap(({ name, expires, expiry }) => {
    if (!expiry || !expires) return [];
    return expiry.status === 'expired'
      ? t('users.expiry.bannerExpired', { name, date: formatDate(expires, 'medium') })
      : t('users.expiry.bannerExpiring', { name, count: expiry.daysLeft });
  });
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t('users.expiry.bannerTitle', { count: lines.length })}
      message={lines.join('\n')}
    />
  );
}

export function ProfileNotices({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPendingChange = useHasPendingUserChange(profile.id);
  const { status, inviteId } = profile;
  return (
    <>
      {hasPendingChange && (
        <Banner
          tone="warning"
          icon="clock"
          title={t('users.profile.pendingTitle')}
          message={t('users.profile.pendingMessage')}
        />
      )}
      {status === 'invited' && (
        <Banner
          icon="mail"
          title={t('users.profile.invitedTitle')}
          message={t('users.profile.invitedMessage')}
        >
          {inviteId && (
            <Button
              label={t('users.profile.openInvite')}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('Invites', { selectedId: inviteId })}
            />
          )}
        </Banner>
      )}
      {status === 'disabled' ? (
        <Banner
          tone="neutral"
          icon="slash"
          title={t('users.profile.disabledTitle')}
          message={t('users.profile.disabledMessage', { name: profile.displayName })}
        />
      ) : (
        <ExpiryBanner qualifications={profile.qualifications} />
      )}
    </>
  );
}

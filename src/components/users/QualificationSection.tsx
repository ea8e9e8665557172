import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { useQualifications } from '@/hooks/users/useUserRecords';
import type { Schemas } from '@/services/api/types';
import { formatDate, formatRange, joinDetails } from '@/utils/format';
import { ProfileItems, ProfileRow, ProfileSection } from './ProfileSection';
import { QualificationSheet } from './QualificationSheet';
import { ExpiryBadge } from './UserBadges';

export function QualificationSection({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const qualifications = useQualifications(profile);
  const canEdit = profile.allowedActions.includes('edit');
  const [sheet, setSheet] = useState<{ qualification?: Schemas['Qualification'] }>();

  function describeValidity({ obtained, expires }: Schemas['Qualification']): string {
    const date = formatDate(obtained, 'medium');
    return expires
      ? formatRange(date, formatDate(expires, 'medium'))
      : joinDetails(
          t('users.qualifications.since', { date }),
          t('users.qualifications.neverExpires'),
        );
  }

  return (
    <ProfileSection
      icon="award"
      tone="warning"
      title={t('users.qualifications.title')}
      addAction={canEdit && { label: t('users.qualifications.add'), onPress: () => setSheet({}) }}
    >
      <ProfileItems
        items={qualifications}
        previewCount={5}
        emptyMessage={t('users.qualifications.empty')}
        renderItem={(qualification) => (
          <ProfileRow
            title={qualification.name}
            description={describeValidity(qualification)}
            badge={
              qualification.isPending ? (
                <PendingBadge />
              ) : (
                <ExpiryBadge expiry={qualification.expiry} />
              )
            }
            onPress={canEdit ? () => setSheet({ qualification }) : undefined}
          />
        )}
      />
      {sheet && (
        <QualificationSheet {...sheet} profile={profile} onClose={() => setSheet(undefined)} />
      )}
    </ProfileSection>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { useUserChange } from '@/hooks/users/useUserChange';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { ChangeReviewSheet } from './ChangeReviewSheet';

const statusActions = {
  disable: { status: 'disabled', icon: 'user-x', tone: 'danger' },
  enable: { status: 'active', icon: 'user-check', tone: 'success' },
} as const;

/** An admin's header button, which leads to editing, the access history and disabling or enabling. */
export function ProfileActions({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { review, startReview, confirmReview, cancelReview, isPreviewing, isSending } =
    useUserChange(profile);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const kind = profile.allowedActions.includes('enable') ? 'enable' : 'disable';
  const { status, icon, tone } = statusActions[kind];
  return (
    <>
      <Button
        label={t('users.access.manage')}
        icon="sliders"
        variant="tinted"
        isCompact
        isLoading={isPreviewing}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={profile.displayName}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'edit-2',
              title: t('users.access.edit'),
              description: t('users.access.editDescription'),
              onPress: () => navigation.push('EditUser', { userId: profile.id }),
            },
            {
              icon: 'shield',
              tone: 'violet',
              title: t('users.access.history'),
              description: t('users.access.historyDescription'),
              onPress: () => navigation.push('AccessLog', { userId: profile.id }),
            },
            {
              icon,
              tone,
              title: t(`users.access.${kind}`),
              description: t(`users.access.${kind}Description`),
              onPress: () => startReview(kind, { status }),
            },
          ]}
        />
      )}
      {review && (
        <ChangeReviewSheet
          profile={profile}
          review={review}
          isSending={isSending}
          onConfirm={() => confirmReview(review)}
          onClose={cancelReview}
        />
      )}
    </>
  );
}

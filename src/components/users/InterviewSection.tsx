import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PendingBadge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/api/useDraft';
import { getRecordDraftKey, useInterviews } from '@/hooks/users/useUserRecords';
import type { Schemas } from '@/services/api/types';
import { formatDate, joinDetails } from '@/utils/format';
import { InterviewSheet } from './InterviewSheet';
import { ProfileItems, ProfileRow, ProfileSection } from './ProfileSection';

export function AddInterviewButton({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const hasDraft = useDraft(getRecordDraftKey('interviews', profile.id)) !== undefined;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(hasDraft ? 'users.interviews.continueDraft' : 'users.interviews.add')}
        icon={hasDraft ? 'edit-3' : 'plus'}
        fill
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InterviewSheet profile={profile} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function InterviewSection({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const interviews = useInterviews(profile);
  const [editedInterview, setEditedInterview] = useState<Schemas['Interview']>();
  return (
    <ProfileSection icon="message-circle" tone="violet" title={t('users.interviews.title')}>
      <ProfileItems
        items={interviews}
        previewCount={3}
        emptyMessage={t('users.interviews.empty')}
        renderItem={(interview) => (
          <ProfileRow
            title={interview.topic}
            description={joinDetails(
              formatDate(interview.date, 'medium'),
              interview.interviewerName,
              interview.editorName &&
                t('users.interviews.editedBy', { name: interview.editorName }),
            )}
            badge={interview.isPending && <PendingBadge />}
            onPress={() => setEditedInterview(interview)}
          >
            {interview.notes ? (
              <Text numberOfLines={4} style={styles.notes}>
                {interview.notes}
              </Text>
            ) : null}
          </ProfileRow>
        )}
      />
      {editedInterview && (
        <InterviewSheet
          profile={profile}
          interview={editedInterview}
          onClose={() => setEditedInterview(undefined)}
        />
      )}
    </ProfileSection>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: 4 } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import {} from '@/components/ui/Columns';
import { Column } from '@/components/ui/Layout';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useUserProfile } from '@/hooks/users/useUsers';
import type { Schemas } from '@/services/api/types';
import { CareerSection } from './CareerSection';
import { EvaluationSection } from './EvaluationSection';
import { AddInterviewButton, InterviewSection } from './InterviewSection';
import { MonthlyTrendSection } from './MonthlyTrendSection';
import { ProfileActions } from './ProfileActions';
import { ProfileNotices } from './ProfileNotices';
import { ProfileSummary } from './ProfileSummary';
import { QualificationSection } from './QualificationSection';

const TWO_COLUMN_MIN_WIDTH = 620;
const MAX_WIDTH = 960;

function ProfileColumns({ profile }: { profile: Schemas['UserProfile'] }) {
  const { width, onLayout } = useMeasuredWidth();
  const hasTwoColumns = width >= TWO_COLUMN_MIN_WIDTH;
  return (
    <View style={[styles.columns, hasTwoColumns && styles.sideBySide]} onLayout={onLayout}>
      <Column fill={hasTwoColumns}>
        <ProfileSummary profile={profile} />
        <ProfileNotices profile={profile} />
        <CareerSection profile={profile} />
        <QualificationSection profile={profile} />
      </Column>
      <Column fill={hasTwoColumns}>
        <EvaluationSection profile={profile} />
        <MonthlyTrendSection profile={profile} />
        {profile.interviews && <InterviewSection profile={profile} />}
      </Column>
    </View>
  );
}

export function UserProfile({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useUserProfile(id);
  const isOwn = useCurrentUser().id === id;
  const title = t(isOwn ? 'users.profile.myTitle' : 'users.profile.title');
  return (
    <QueryScreen title={title} query={query}>
      {(profile) => {
        const canEdit = profile.allowedActions.includes('edit');
        return (
          <Screen
            title={title}
            subtitle={isOwn ? undefined : profile.displayName}
            maxWidth={MAX_WIDTH}
            onRefresh={query.refetch}
            actions={canEdit && <ProfileActions profile={profile} />}
            footer={
              profile.allowedActions.includes('addInterview') && (
                <AddInterviewButton profile={profile} />
              )
            }
          >
            <ProfileColumns profile={profile} />
            {isOwn && !canEdit && <Hint message={t('users.profile.correctionHint')} />}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 12 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
});

import { useTranslation } from 'react-i18next';
import { RatingBadge } from '@/components/evaluations/RatingBadge';
import { StageBadge } from '@/components/evaluations/StageBadge';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';
import { ProfileItems, ProfileRow, ProfileSection } from './ProfileSection';

export function EvaluationSection({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ProfileSection icon="star" tone="info" title={t('users.evaluations.title')}>
      <ProfileItems
        items={profile.evaluations}
        previewCount={3}
        emptyMessage={t('users.evaluations.empty')}
        renderItem={(evaluation) => (
          <ProfileRow
            title={evaluation.periodName}
            description={joinDetails(evaluation.gradeName, evaluation.courseName)}
            badge={
              evaluation.finalRating ? (
                <RatingBadge rating={evaluation.finalRating} score={evaluation.weightedScore} />
              ) : (
                <StageBadge stage={evaluation.stage} isCancelled={evaluation.isCancelled} />
              )
            }
            onPress={() => navigation.push('Evaluations', { selectedId: evaluation.id })}
          />
        )}
      />
    </ProfileSection>
  );
}

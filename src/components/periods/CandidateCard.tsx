import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { getSetId } from '@/utils/criteria';
import { joinDetails } from '@/utils/format';
import { CardDetails } from './CardDetails';

/** Someone whom the period would include, with their evaluator, or leave out, with the way to fix that. */
export function CandidateCard({ candidate }: { candidate: Schemas['PeriodCandidate'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, userName, gradeId, courseId, reason } = candidate;

  function openFix() {
    if (reason === 'no_criteria' && gradeId && courseId)
      navigation.push('Criteria', { selectedId: getSetId({ gradeId, courseId }) });
    else if (reason === 'not_joined') navigation.push('Invites', { status: 'not_joined' });
    else if (reason === 'no_evaluator') navigation.push('NewInvite');
    else navigation.push('EditUser', { userId });
  }

  return (
    <ItemCard
      title={userName}
      description={joinDetails(
        candidate.storeName ?? t('periods.noStore'),
        candidate.gradeName,
        candidate.courseName,
      )}
      leading={<Avatar name={userName} />}
      onPress={reason ? openFix : undefined}
    >
      {reason ? (
        <CardDetails>
          <Badge label={t(`periods.enrollment.reasons.${reason}`)} tone="warning" />
          <Row gap={2}>
            <Text variant="label" color="accent">
              {t(`periods.enrollment.fixes.${reason}`)}
            </Text>
            <Icon name="chevron-right" size={16} color="accent" />
          </Row>
        </CardDetails>
      ) : (
        <CardDetails>
          <Badge
            icon="user-check"
            label={t('periods.evaluatorName', { name: candidate.evaluatorName })}
          />
        </CardDetails>
      )}
    </ItemCard>
  );
}

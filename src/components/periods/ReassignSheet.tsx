import { useTranslation } from 'react-i18next';
import { useParticipantWrites, type Participant } from '@/hooks/periods/useParticipants';
import type { Schemas } from '@/services/api/types';
import { EvaluatorSheet } from './EvaluatorSheet';

interface ReassignSheetProps {
  periodId: string;
  participants: Participant[];
  onReassigned(): void;
  onClose(): void;
}

function findSharedValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

export function ReassignSheet({
  periodId,
  participants,
  onReassigned,
  onClose,
}: ReassignSheetProps) {
  const { t } = useTranslation();
  const { reassignEvaluations } = useParticipantWrites(periodId);
  const storeId = findSharedValue(participants.map((person) => person.storeId)) ?? undefined;

  async function reassignTo(evaluator: Schemas['EvaluatorOption']) {
    const evaluationIds = participants.map(({ id }) => id);
    const outcome = await reassignEvaluations(evaluationIds, evaluator);
    if (outcome.status !== 'refused') onReassigned();
  }

  return (
    <EvaluatorSheet
      title={t('periods.people.reassign')}
      subtitle={
        participants.length === 1
          ? participants[0]?.userName
          : t(storeId ? 'common.peopleCount' : 'periods.people.mixedStores', {
              count: participants.length,
            })
      }
      periodId={periodId}
      storeId={storeId}
      value={findSharedValue(participants.map((person) => person.evaluatorId))}
      isOffered={({ id, role }) =>
        (storeId !== undefined || role === 'admin') &&
        participants.every(({ userId }) => userId !== id)
      }
      onChange={reassignTo}
      onClose={onClose}
    />
  );
}

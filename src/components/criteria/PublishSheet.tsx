import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getPublishProblem } from '@/forms/criterionForm';
import type { CriteriaDraft } from '@/hooks/criteria/useCriteriaDraft';
import type { Schemas } from '@/services/api/types';
import { getSetName } from '@/utils/criteria';
import { playTapHaptic } from '@/utils/haptics';
import { applyScaledWeights, sumWeights, TOTAL_WEIGHT } from '@/utils/weights';
import { ChangeList } from './ChangeList';

interface PublishSheetProps {
  set: Schemas['CriteriaSet'];
  draft: CriteriaDraft;
  onClose(): void;
}

export function PublishSheet({ set, draft, onClose }: PublishSheetProps) {
  const { t } = useTranslation();
  const problem = getPublishProblem(draft.criteria);
  const canScale = draft.criteria.length > 0 && sumWeights(draft.criteria) !== TOTAL_WEIGHT;
  const count = set.inProgressEvaluationCount;

  async function publishDraft() {
    playTapHaptic();
    await draft.publish();
    onClose();
  }

  return (
    <Sheet
      title={t('criteria.publish.title', { version: set.version + 1 })}
      subtitle={getSetName(set)}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('criteria.publish.confirm')}
          isDisabled={problem !== undefined}
          isLoading={draft.isPublishing}
          onPress={publishDraft}
        />
      }
    >
      {problem !== undefined && (
        <Banner tone="warning" message={problem}>
          {canScale && (
            <Button
              variant="secondary"
              isCompact
              label={t('criteria.weights.scale')}
              onPress={() => draft.setCriteria(applyScaledWeights(draft.criteria))}
            />
          )}
        </Banner>
      )}
      <ChangeList diff={draft.diff} />
      <Banner
        icon="shield"
        title={
          count > 0
            ? t('criteria.publish.inProgress', { count })
            : t('criteria.publish.noneInProgress')
        }
        message={t('criteria.publish.appliesTo')}
      />
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import type { MonthlyEvaluationValues } from '@/forms/monthlyEvaluationForm';
import { useDraft } from '@/hooks/api/useDraft';
import type { Schemas } from '@/services/api/types';
import { joinDetails } from '@/utils/format';
import { getRecordKey } from '@/utils/monthlyEvaluations';

/** Keeps input in view that came too late: the evaluation locked, or someone else saved theirs first. */
export function UnsavedInputNotice({ evaluation }: { evaluation: Schemas['MonthlyEvaluation'] }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const confirm = useConfirm();
  const draftKey = getRecordKey(evaluation);
  const draft = useDraft<MonthlyEvaluationValues>(draftKey);
  if (!draft) return null;

  const scoreSummary = joinDetails(
    ...evaluation.criteria.map(
      ({ id, title }) => id in draft.scores && `${title} ${draft.scores[id]}`,
    ),
  );

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('monthlyEvaluations.result.discardTitle'),
      message: t('monthlyEvaluations.result.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await drafts.remove(draftKey);
  }

  return (
    <Banner
      tone="warning"
      title={t('monthlyEvaluations.result.unsavedTitle')}
      message={t('monthlyEvaluations.result.unsavedMessage')}
    >
      <Column gap={8} fill align="flex-start">
        {[scoreSummary, draft.note].filter(Boolean).map((text) => (
          <Text key={text} selectable variant="label" color="warning">
            {text}
          </Text>
        ))}
        <Button label={t('common.discard')} variant="secondary" isCompact onPress={discardDraft} />
      </Column>
    </Banner>
  );
}

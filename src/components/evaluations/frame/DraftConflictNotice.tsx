import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import type { StepForm } from '@/hooks/evaluations/useStepForm';
import type { Evaluation } from '@/utils/evaluationSteps';
import { StepSummary } from '../StepSummary';

export function DraftConflictNotice({
  evaluation,
  stepForm,
}: {
  evaluation: Evaluation;
  stepForm: StepForm;
}) {
  const { t } = useTranslation();
  const [isComparing, setIsComparing] = useState(false);
  const { status, step, content, serverDraft, resolveConflict } = stepForm;
  if (status !== 'conflict' || !serverDraft) return null;

  const choices = [
    { title: t('evaluations.draft.thisDevice'), label: t('evaluations.draft.keepThis'), content },
    {
      title: t('evaluations.draft.otherDevice'),
      label: t('evaluations.draft.keepOther'),
      content: serverDraft.content,
    },
  ];

  return (
    <>
      <Banner
        tone="warning"
        title={t('evaluations.draft.conflictTitle')}
        message={t('evaluations.draft.conflictMessage')}
      >
        <Button
          label={t('evaluations.draft.compare')}
          variant="secondary"
          isCompact
          onPress={() => setIsComparing(true)}
        />
      </Banner>
      {isComparing && (
        <Sheet title={t('evaluations.draft.compare')} onClose={() => setIsComparing(false)}>
          {choices.map((choice) => (
            <Section key={choice.title} title={choice.title}>
              <StepSummary evaluation={evaluation} step={step} content={choice.content} />
              <Button
                label={choice.label}
                variant="tinted"
                onPress={() => {
                  setIsComparing(false);
                  resolveConflict(choice.content);
                }}
              />
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}

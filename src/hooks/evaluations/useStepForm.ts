import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useSession } from '@/contexts/SessionContext';
import { createStepSchema } from '@/forms/evaluationForms';
import { useDraft } from '@/hooks/api/useDraft';
import {
  findServerDraft,
  getDraftKey,
  getInitialContent,
  type Evaluation,
  type LocalDraft,
  type Step,
  type StepContent,
} from '@/utils/evaluationSteps';
import {
  advanceVersionVector,
  compareVersionVectors,
  type VersionVector,
} from '@/utils/versionVectors';
import { useDraftSync } from './useDraftSync';

type Draft = Pick<LocalDraft, 'content' | 'versionVector'>;

/** The server's draft replaces the local one only if it contains every local edit. */
function pickCurrentDraft(localDraft: Draft | undefined, serverDraft: Draft | undefined) {
  const order = compareVersionVectors(localDraft?.versionVector, serverDraft?.versionVector);
  return order === 'behind' ? serverDraft : localDraft;
}

/**
 * The form of one step. Each change is stored on the device and then synced, and a newer draft from another device
 * is loaded into it. Unlike `useDraftForm`, it stores the values and their version vector as one record.
 */
export function useStepForm(evaluation: Evaluation, step: Step) {
  const { drafts } = useSession();
  const draftKey = getDraftKey(evaluation.id, step);
  const localDraft = useDraft<LocalDraft>(draftKey);
  const serverDraft = findServerDraft(evaluation, step);
  const content =
    pickCurrentDraft(localDraft, serverDraft)?.content ?? getInitialContent(evaluation, step);
  const contentJson = JSON.stringify(content);

  const form = useForm<StepContent, unknown, StepContent>({
    resolver: zodResolver(createStepSchema(evaluation, step)),
    defaultValues: content,
  });
  /** Tells an edit from a reset or a validation, which also notify the subscription. */
  const formJsonRef = useRef(contentJson);

  function saveEdit(editedContent: StepContent, bases: VersionVector[]) {
    const writerId = drafts.get<LocalDraft>(draftKey)?.writerId ?? randomUUID();
    const versionVector = advanceVersionVector(writerId, bases);
    void drafts.save(draftKey, { content: editedContent, writerId, versionVector });
  }

  const handleValues = useEffectEvent((values: StepContent) => {
    const json = JSON.stringify(values);
    if (json === formJsonRef.current) return;
    formJsonRef.current = json;
    const base = pickCurrentDraft(drafts.get<LocalDraft>(draftKey), serverDraft);
    saveEdit(values, [base?.versionVector ?? {}]);
  });

  const loadStoredContent = useEffectEvent(() => {
    // Read from the store, because an edit may have followed the render that triggered this.
    const stored = pickCurrentDraft(drafts.get<LocalDraft>(draftKey), serverDraft)?.content;
    if (!stored || JSON.stringify(stored) === formJsonRef.current) return;
    formJsonRef.current = JSON.stringify(stored);
    form.reset(stored);
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValues(values),
      }),
    [form],
  );
  useEffect(() => loadStoredContent(), [contentJson]);

  return {
    ...useDraftSync(evaluation, step),
    step,
    form,
    content,
    serverDraft,
    setScore: (criterionId: string, score: number) =>
      form.setValue('scores', { ...form.getValues('scores'), [criterionId]: score }),
    /** Ends a conflict: `keptContent` becomes the successor of both drafts. */
    resolveConflict: (keptContent: StepContent) =>
      saveEdit(keptContent, [localDraft?.versionVector ?? {}, serverDraft?.versionVector ?? {}]),
  };
}

export type StepForm = ReturnType<typeof useStepForm>;

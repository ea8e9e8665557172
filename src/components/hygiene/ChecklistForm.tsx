import { useState, type PropsWithChildren } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import {
  buildBlankCheck,
  checkFormSchema,
  decideIsOk,
  findAnswerIssue,
  type CheckFormValues,
} from '@/forms/hygieneCheckForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { getCheckKey, useCheckWrites } from '@/hooks/hygiene/useChecks';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import type { Schemas } from '@/services/api/types';
import { playTapHaptic } from '@/utils/haptics';
import { AnswerCard } from './AnswerCard';
import type { ScreenFrame } from './screenFrame';

/** From this width, an item's controls sit beside its label. */
const INLINE_MIN_WIDTH = 560;

type ChecklistFormProps = PropsWithChildren<{
  frame: ScreenFrame;
  today: Schemas['HygieneToday'];
  date: string;
  isAnonymous: boolean;
  onRefresh(): Promise<unknown>;
}>;

/** An untouched form follows the current template. Once started, it keeps the items of its draft. */
export function ChecklistForm(props: ChecklistFormProps) {
  const { storeId, version } = props.today.template;
  const draftKey = getCheckKey(storeId, props.date);
  const draft = useSession().drafts.get<CheckFormValues>(draftKey);
  return <AnswersForm key={`${draftKey}:${draft?.templateVersion ?? version}`} {...props} />;
}

function AnswersForm({ frame, today, date, isAnonymous, onRefresh, children }: ChecklistFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { width, onLayout } = useMeasuredWidth();
  const { submitCheck, isSending } = useCheckWrites(today, isAnonymous);
  const [isPhotoSavingByItemId, setIsPhotoSavingByItemId] = useState<Record<string, boolean>>({});
  const form = useDraftForm({
    draftKey: getCheckKey(today.template.storeId, date),
    schema: checkFormSchema,
    defaultValues: buildBlankCheck(today.template, date),
  });

  /** The first unfinished item may be scrolled out of view, so a toast names it. */
  function showUnfinishedItems() {
    const unfinished = form.getValues('answers').filter(findAnswerIssue);
    const name = unfinished[0]?.item.label;
    if (name) {
      showToast(t('hygiene.checklist.incomplete', { count: unfinished.length, name }), 'danger');
    }
  }

  const submit = form.handleSubmit(async (values) => {
    playTapHaptic();
    await submitCheck(values);
  }, showUnfinishedItems);

  return (
    <Screen
      {...frame}
      toolbar={
        <>
          {frame.toolbar}
          <ChecklistProgress control={form.control} />
        </>
      }
      footer={
        <Button
          label={t('hygiene.checklist.submit')}
          fill
          isDisabled={Object.values(isPhotoSavingByItemId).includes(true)}
          isLoading={isSending}
          onPress={submit}
        />
      }
      onRefresh={onRefresh}
    >
      {children}
      <Hint message={t('hygiene.checklist.ngHint')} />
      <Column onLayout={onLayout}>
        {form.getValues('answers').map(({ item }, index) => (
          <AnswerCard
            key={item.id}
            control={form.control}
            index={index}
            isInline={width >= INLINE_MIN_WIDTH}
            onPhotoSavingChange={(isSaving) =>
              setIsPhotoSavingByItemId((others) => ({ ...others, [item.id]: isSaving }))
            }
          />
        ))}
      </Column>
      {isAnonymous && (
        <FormTextField
          control={form.control}
          name="typedName"
          icon="user"
          label={t('hygiene.checklist.typedName')}
          hint={t('hygiene.checklist.typedNameHint')}
          maxLength={100}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <Hint icon="save" message={t('hygiene.checklist.draftHint')} />
    </Screen>
  );
}

function ChecklistProgress({ control }: { control: Control<CheckFormValues> }) {
  const { t } = useTranslation();
  const answers = useWatch({ control, name: 'answers' });
  const itemCount = answers.length;
  const answeredCount = answers.filter((answer) => decideIsOk(answer) !== null).length;
  return (
    <ProgressBar
      showsLabel
      label={t('hygiene.checklist.progress', { answeredCount, itemCount })}
      fraction={answeredCount / itemCount}
      tone={answeredCount === itemCount ? 'success' : undefined}
    />
  );
}

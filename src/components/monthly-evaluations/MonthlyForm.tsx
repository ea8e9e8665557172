import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteCard } from '@/components/evaluations/NoteCard';
import { RunningScore } from '@/components/evaluations/RunningScore';
import { ScoreRow } from '@/components/evaluations/ScoreRow';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import {
  createMonthlyEvaluationSchema,
  MAX_MONTHLY_NOTE_LENGTH,
} from '@/forms/monthlyEvaluationForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { useSaveMonthlyEvaluation } from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import type { RosterEntry } from '@/hooks/monthly-evaluations/useMonthlyRoster';
import type { Schemas } from '@/services/api/types';
import { addMonths } from '@/utils/dates';
import { formatDuration, formatMonth, formatScore, joinDetails } from '@/utils/format';
import { playTapHaptic } from '@/utils/haptics';
import { formatPreviousScore, getRecordKey } from '@/utils/monthlyEvaluations';
import { countUnscored } from '@/utils/scores';

interface MonthlyFormProps {
  entry: RosterEntry;
  criteria: Schemas['Criterion'][];
  /** Of a saved evaluation. */
  minutesLeft: number;
  onClose(): void;
  /** Undefined when nobody else is left to evaluate. */
  onNext: (() => void) | undefined;
}

function LockNotice({ entry, minutesLeft }: Pick<MonthlyFormProps, 'entry' | 'minutesLeft'>) {
  const { t } = useTranslation();
  const name = entry.userName;
  if (entry.evaluation) {
    return (
      <Banner
        icon="clock"
        title={t('monthlyEvaluations.timeLeft', { duration: formatDuration(minutesLeft) })}
        message={t('monthlyEvaluations.form.editable', { name })}
      />
    );
  }
  if (entry.pending) {
    return <Banner tone="warning" icon="clock" message={t('monthlyEvaluations.form.pending')} />;
  }
  return <Hint icon="clock" message={t('monthlyEvaluations.form.introduction', { name })} />;
}

export function MonthlyForm({ entry, criteria, minutesLeft, onClose, onNext }: MonthlyFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { save, isSending } = useSaveMonthlyEvaluation(entry);
  const draftKey = getRecordKey(entry);
  const saved = entry.pending ?? entry.evaluation;
  const form = useDraftForm({
    draftKey,
    schema: createMonthlyEvaluationSchema(criteria),
    defaultValues: { scores: saved?.scores ?? {}, note: saved?.note ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'scores' });

  const { previous } = entry;
  const { gradeName, courseName } = entry.evaluation ?? entry;
  const scores = field.value;

  const createSubmitHandler = (onSaved: () => void) =>
    form.handleSubmit(
      async (values) => {
        playTapHaptic();
        if ((await save(values)).status !== 'refused') onSaved();
      },
      (errors) => {
        const count = countUnscored(criteria, scores);
        if (errors.scores)
          showToast(t('monthlyEvaluations.form.scoresMissing', { count }), 'danger');
      },
    );

  function renderPreviousScore(criterionId: string) {
    const score = previous?.scores[criterionId];
    return score !== undefined && <Badge label={formatPreviousScore(entry.month, String(score))} />;
  }

  function getScoreError(criterionId: string) {
    const isMissing = fieldState.invalid && scores[criterionId] === undefined;
    return isMissing ? t('monthlyEvaluations.form.scoreRequired') : undefined;
  }

  return (
    <Screen
      title={entry.userName}
      subtitle={joinDetails(formatMonth(entry.month), gradeName, courseName)}
      actions={entry.pending && <PendingBadge />}
      toolbar={
        <RunningScore criteria={criteria} scores={scores}>
          {previous && (
            <Badge label={formatPreviousScore(entry.month, formatScore(previous.weightedScore))} />
          )}
        </RunningScore>
      }
      footer={
        <>
          <Button
            label={t('common.save')}
            variant={onNext ? 'secondary' : 'primary'}
            fill={!onNext}
            isLoading={isSending && !onNext}
            isDisabled={isSending}
            onPress={createSubmitHandler(onClose)}
          />
          {onNext && (
            <Button
              label={t('monthlyEvaluations.form.saveAndNext')}
              trailingIcon="arrow-right"
              fill
              isLoading={isSending}
              onPress={createSubmitHandler(onNext)}
            />
          )}
        </>
      }
    >
      <LockNotice entry={entry} minutesLeft={minutesLeft} />
      <DraftNotice draftKey={draftKey} onDiscard={onClose} />
      <ListGroup>
        {criteria.map((criterion) => (
          <ScoreRow
            key={criterion.id}
            criterion={criterion}
            value={scores[criterion.id]}
            badges={renderPreviousScore(criterion.id)}
            error={getScoreError(criterion.id)}
            onChange={(score) => field.onChange({ ...scores, [criterion.id]: score })}
          />
        ))}
      </ListGroup>
      {previous?.note ? (
        <NoteCard
          label={t('monthlyEvaluations.form.previousNote', {
            month: formatMonth(addMonths(entry.month, -1), 'month'),
          })}
          text={previous.note}
          edge="neutral"
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="note"
        maxLength={MAX_MONTHLY_NOTE_LENGTH}
        multiline
        label={t('common.optionalLabel', { label: t('monthlyEvaluations.form.note') })}
        placeholder={t('monthlyEvaluations.form.notePlaceholder')}
      />
      <Hint message={t('monthlyEvaluations.contextOnly')} />
    </Screen>
  );
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import { createMonthlyEvaluationSchema } from '@/forms/monthlyEvaluationForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import {
  getRecordKey,
  useSaveMonthlyEvaluation,
  type RosterEntry,
} from '@/hooks/monthly-evaluations/useMonthlyEvaluations';
import type { Schemas } from '@/services/api/types';
import { addMonths } from '@/utils/dates';
import { formatDuration, formatMonth } from '@/utils/format';
import { playTapHaptic } from '@/utils/haptics';
import { countScored } from '@/utils/scores';
import { MonthlyFormSummary } from './MonthlyFormSummary';
import { MonthlyScoreRow } from './MonthlyScoreRow';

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
  const saved = entry.pending ?? entry.evaluation;
  const form = useDraftForm({
    draftKey: getRecordKey(entry),
    schema: createMonthlyEvaluationSchema(criteria),
    defaultValues: { scores: saved?.scores ?? {}, note: saved?.note ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'scores' });

  const { previous } = entry;
  const previousMonth = addMonths(entry.month, -1);
  const scores = field.value;

  const createSubmitHandler = (onSaved: () => void) =>
    form.handleSubmit(
      async (values) => {
        playTapHaptic();
        if ((await save(values)).status !== 'refused') onSaved();
      },
      (errors) => {
        const count = criteria.length - countScored(criteria, scores);
        if (errors.scores)
          showToast(t('monthlyEvaluations.form.scoresMissing', { count }), 'danger');
      },
    );

  return (
    <Screen
      title={t('monthlyEvaluations.form.title')}
      subtitle={formatMonth(entry.month)}
      actions={entry.pending && <PendingBadge />}
      toolbar={<MonthlyFormSummary entry={entry} criteria={criteria} scores={scores} />}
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
      <ListGroup>
        {criteria.map((criterion) => (
          <MonthlyScoreRow
            key={criterion.id}
            criterion={criterion}
            value={scores[criterion.id]}
            previousMonth={previousMonth}
            previousValue={previous?.scores[criterion.id]}
            isMissing={fieldState.invalid && scores[criterion.id] === undefined}
            onChange={(score) => field.onChange({ ...scores, [criterion.id]: score })}
          />
        ))}
      </ListGroup>
      {previous?.note ? (
        <Card edge="neutral">
          <Column gap={2}>
            <Text variant="caption" color="secondary">
              {t('monthlyEvaluations.form.previousNote', {
                month: formatMonth(previousMonth, 'month'),
              })}
            </Text>
            <Text>{previous.note}</Text>
          </Column>
        </Card>
      ) : null}
      <FormTextField
        control={form.control}
        name="note"
        multiline
        label={t('common.optionalLabel', { label: t('monthlyEvaluations.form.note') })}
        placeholder={t('monthlyEvaluations.form.notePlaceholder')}
      />
      <Hint message={t('monthlyEvaluations.contextOnly')} />
    </Screen>
  );
}

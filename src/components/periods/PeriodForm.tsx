import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormDateTimeField } from '@/components/ui/DateTimeField';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { FormTextField } from '@/components/ui/TextField';
import { useCurrentUser } from '@/contexts/SessionContext';
import {
  deadlineFields,
  periodFormSchema,
  suggestDeadlines,
  type PeriodFormValues,
} from '@/forms/periodForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { getPeriodDraftKey, usePeriodWrites } from '@/hooks/periods/usePeriods';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';

const FORM_MAX_WIDTH = 560;

interface PeriodFormProps {
  /** Undefined for a new period. */
  periodId: string | undefined;
  initialValues: PeriodFormValues;
}

export function PeriodForm({ periodId, initialValues }: PeriodFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday(useCurrentUser().companyTimeZone);
  const { savePeriod, isSending } = usePeriodWrites();
  const draftKey = getPeriodDraftKey(periodId);
  const form = useDraftForm({
    draftKey,
    schema: periodFormSchema,
    defaultValues: initialValues,
  });

  const submitPeriod = form.handleSubmit(async (values) => {
    const outcome = await savePeriod(periodId, values, form);
    if (outcome.status === 'refused') return;
    if (periodId || outcome.status === 'queued') navigation.goBack();
    else navigation.replace('PeriodEnrollment', { periodId: outcome.data.id });
  });

  function fitDeadlines() {
    const deadlines = suggestDeadlines(form.getValues('start'), form.getValues('end'), today);
    for (const field of deadlineFields) {
      form.setValue(field, deadlines[field], { shouldValidate: true });
    }
  }

  const renderDateField = (name: 'start' | 'end' | (typeof deadlineFields)[number]) => (
    <FormDateTimeField
      key={name}
      control={form.control}
      name={name}
      mode="date"
      label={t(`periods.form.${name}`)}
    />
  );

  return (
    <Screen
      title={t(periodId ? 'periods.form.editTitle' : 'periods.add')}
      maxWidth={FORM_MAX_WIDTH}
      footer={
        <Button
          label={t(periodId ? 'common.save' : 'periods.form.create')}
          fill
          isLoading={isSending}
          onPress={submitPeriod}
        />
      }
    >
      <DraftNotice draftKey={draftKey} onDiscard={() => navigation.goBack()} />
      <FormTextField control={form.control} name="name" label={t('periods.form.name')} />
      {renderDateField('start')}
      {renderDateField('end')}
      <SectionHeader
        title={t('periods.form.deadlines')}
        trailing={
          <Button variant="link" label={t('periods.form.suggest')} onPress={fitDeadlines} />
        }
      />
      {deadlineFields.map(renderDateField)}
      <Hint icon="bell" message={t('periods.form.deadlineHint')} />
    </Screen>
  );
}

import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '@/components/ui/DateTimeField';

/** Binds a form's `prefDeadline`. */
export function DeadlineField<Values extends { prefDeadline: string }>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation();
  return (
    <FormDateTimeField
      control={control}
      name={'prefDeadline' as Path<Values>}
      mode="date"
      label={t('shifts.deadline.label')}
      hint={t('shifts.deadline.hint')}
    />
  );
}

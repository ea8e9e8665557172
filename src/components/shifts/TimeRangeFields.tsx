import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import type { TimeRange } from '@/utils/shifts';

/** Binds a form's `start` and `end`. An error concerns both, so it spans the row. */
export function TimeRangeFields<Values extends TimeRange>({
  control,
}: {
  control: Control<Values>;
}) {
  const { t } = useTranslation();
  const startName = 'start' as Path<Values>;
  const endName = 'end' as Path<Values>;
  const start = useController({ control, name: startName, rules: { deps: endName } });
  const end = useController({ control, name: endName, rules: { deps: startName } });
  return (
    <Column gap={6}>
      <Row gap={12} align="flex-start">
        {[
          { ...start, label: t('shifts.start') },
          { ...end, label: t('shifts.end') },
        ].map(({ field, label }) => (
          <Column key={field.name} fill>
            <DateTimeField
              mode="time"
              label={label}
              value={String(field.value)}
              onChange={field.onChange}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={(start.fieldState.error ?? end.fieldState.error)?.message} />
    </Column>
  );
}

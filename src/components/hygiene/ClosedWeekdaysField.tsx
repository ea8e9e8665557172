import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import type { TemplateFormValues } from '@/forms/hygieneTemplateForm';
import { formatDate } from '@/utils/format';
import { weekdays } from '@/utils/weekdays';

export function ClosedWeekdaysField({ control }: { control: Control<TemplateFormValues> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'closedWeekdays' }).field;
  const toggleWeekday = (index: number) =>
    onChange(value.includes(index) ? value.filter((other) => other !== index) : [...value, index]);

  return (
    <Section title={t('hygiene.templates.closedWeekdays')}>
      <Row wrap gap={6}>
        {weekdays.map(({ date, index }) => (
          <Chip
            key={index}
            label={formatDate(date, 'weekday')}
            accessibilityLabel={formatDate(date, 'weekdayLong')}
            isSelected={value.includes(index)}
            onPress={() => toggleWeekday(index)}
          />
        ))}
      </Row>
      <Hint message={t('hygiene.templates.closedWeekdaysHint')} />
    </Section>
  );
}

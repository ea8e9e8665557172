import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '@/components/ui/SelectField';
import type { UnitFormValues } from '@/forms/unitForm';
import { useTimeZones } from '@/hooks/organization/useUnits';

/** Turns `America/New_York` into "New York, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

export function TimeZoneField({ control }: { control: Control<UnitFormValues> }) {
  const { t } = useTranslation();
  const currentZone = useWatch({ control, name: 'timeZone' }) ?? 'UTC';
  const otherZones = useTimeZones().data?.items.filter((zone) => zone !== currentZone) ?? [];
  const options = [currentZone, ...otherZones].map((zone) => ({
    value: zone,
    label: formatTimeZone(zone),
  }));
  return (
    <FormSelectField
      control={control}
      name="timeZone"
      icon="globe"
      label={t('organization.timeZone')}
      options={options}
    />
  );
}

import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { FormBinding } from '@/components/ui/TextField';
import { roleSchema } from '@/forms/userForms';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';

export function buildRoleOptions() {
  return roleSchema.options.map((role) => ({
    value: role,
    label: i18n.t(`users.shortRoles.${role}`),
  }));
}

export function RoleField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const role: Schemas['Role'] = field.value;
  return (
    <Field
      label={t('common.role')}
      hint={t(`users.roleHints.${role}`)}
      error={fieldState.error?.message}
    >
      <SegmentedControl
        label={t('common.role')}
        options={buildRoleOptions()}
        value={role}
        onChange={field.onChange}
      />
    </Field>
  );
}

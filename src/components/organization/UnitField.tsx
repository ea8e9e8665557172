import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '@/components/ui/SelectField';
import type { FormBinding } from '@/components/ui/TextField';
import {
  buildUnitOptions,
  useOrganization,
  type UnitKind,
} from '@/hooks/organization/useOrganization';
import { unitIcons } from './unitIcons';

interface UnitFieldProps {
  kind: UnitKind;
  /** The default is the name of the kind. */
  label?: string;
  hint?: string;
  /** The record's current unit, which stays a choice even if it is archived. */
  savedId?: string | null;
  /** Leaves out "None", whose value is null. */
  isRequired?: boolean;
}

/** Selects a store, grade or course by id. */
export function UnitField<Values extends FieldValues, Output>({
  kind,
  label,
  savedId,
  isRequired,
  ...fieldProps
}: FormBinding<Values, Output> & UnitFieldProps) {
  const { t } = useTranslation();
  const options = buildUnitOptions(useOrganization().data?.[`${kind}s`], savedId);
  return (
    <FormSelectField
      {...fieldProps}
      icon={unitIcons[kind]}
      label={label ?? t(`common.${kind}`)}
      options={isRequired ? options : [{ value: null, label: t('common.none') }, ...options]}
    />
  );
}

import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/CredentialFields';
import { unitIcons } from '@/components/organization/unitIcons';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { inviteFormSchema, type InviteFormValues } from '@/forms/inviteForm';
import { buildUnitOptions } from '@/hooks/organization/useOrganization';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';

interface InviteFormFieldsProps {
  control: Control<InviteFormValues>;
  organization: Schemas['Organization'];
  onAddStore(): void;
}

export function buildRoleOptions() {
  return inviteFormSchema.shape.role.options.map((role) => ({
    value: role,
    label: i18n.t(`invites.form.roles.${role}`),
  }));
}

export function InviteFormFields({ control, organization, onAddStore }: InviteFormFieldsProps) {
  const { t } = useTranslation();
  const { field: roleField } = useController({ control, name: 'role' });
  const storeOptions = buildUnitOptions(organization.stores);
  const noneOption = { value: null, label: t('common.none') };
  const isStoreOptional = roleField.value === 'admin';
  const markOptional = (label: string) => t('common.optionalLabel', { label });

  return (
    <>
      <Card>
        <EmailField control={control} name="email" />
        <FormTextField
          control={control}
          name="displayName"
          label={markOptional(t('invites.form.name'))}
          hint={t('invites.form.nameHint')}
          icon="user"
          autoCapitalize="words"
          autoComplete="off"
        />
      </Card>
      <Card>
        <Field label={t('common.role')} hint={t(`invites.form.roleHints.${roleField.value}`)}>
          <SegmentedControl
            label={t('common.role')}
            options={buildRoleOptions()}
            value={roleField.value}
            onChange={roleField.onChange}
          />
        </Field>
        <FormSelectField
          control={control}
          name="storeId"
          icon="map-pin"
          label={isStoreOptional ? markOptional(t('common.store')) : t('common.store')}
          options={isStoreOptional ? [noneOption, ...storeOptions] : storeOptions}
        />
        {storeOptions.length === 0 && !isStoreOptional && (
          <Banner tone="warning" message={t('invites.form.noStores')}>
            <Button
              label={t('invites.form.addStore')}
              variant="secondary"
              isCompact
              onPress={onAddStore}
            />
          </Banner>
        )}
      </Card>
      <Card>
        {(['grade', 'course'] as const).map((kind) => (
          <FormSelectField
            key={kind}
            control={control}
            name={`${kind}Id`}
            icon={unitIcons[kind]}
            label={markOptional(t(`common.${kind}`))}
            options={[noneOption, ...buildUnitOptions(organization[`${kind}s`])]}
          />
        ))}
        <Hint message={t('invites.form.unitsHint')} />
      </Card>
    </>
  );
}

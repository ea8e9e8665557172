import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/CredentialFields';
import { UnitField } from '@/components/organization/UnitField';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/TextField';
import { RoleField } from '@/components/users/RoleField';
import type { InviteFormValues } from '@/forms/inviteForm';
import { useAppNavigation } from '@/navigation/types';

interface InviteFieldsProps {
  control: Control<InviteFormValues>;
  hasStores: boolean;
}

export function InviteFields({ control, hasStores }: InviteFieldsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStoreRequired = useWatch({ control, name: 'role' }) !== 'admin';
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
          autoCorrect={false}
        />
      </Card>
      <Card>
        <RoleField control={control} name="role" />
        <UnitField
          control={control}
          name="storeId"
          kind="store"
          label={isStoreRequired ? undefined : markOptional(t('common.store'))}
          isRequired={isStoreRequired}
        />
        {isStoreRequired && !hasStores && (
          <Banner tone="warning" message={t('invites.form.noStores')}>
            <Button
              label={t('invites.form.addStore')}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate('Stores')}
            />
          </Banner>
        )}
      </Card>
      <Card>
        {(['grade', 'course'] as const).map((kind) => (
          <UnitField
            key={kind}
            control={control}
            name={`${kind}Id`}
            kind={kind}
            label={markOptional(t(`common.${kind}`))}
          />
        ))}
        <Hint message={t('invites.form.unitsHint')} />
      </Card>
    </>
  );
}

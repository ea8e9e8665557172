import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { useCurrentUser } from '@/contexts/SessionContext';
import { unitFormSchema } from '@/forms/unitForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import type { UnitKind } from '@/hooks/organization/useOrganization';
import { getNewUnitDraftKey, useUnitWrites } from '@/hooks/organization/useUnits';
import { TimeZoneField } from './TimeZoneField';

export function NewUnitSheet({ kind, onClose }: { kind: UnitKind; onClose(): void }) {
  const { t } = useTranslation();
  const { companyTimeZone } = useCurrentUser();
  const { createUnit, isSending } = useUnitWrites(kind);
  const form = useDraftForm({
    draftKey: getNewUnitDraftKey(kind),
    schema: unitFormSchema,
    defaultValues: { name: '', timeZone: kind === 'store' ? companyTimeZone : undefined },
  });

  const submit = form.handleSubmit(async (values) => {
    const outcome = await createUnit(values, form);
    if (outcome.status !== 'refused') onClose();
  });

  return (
    <Sheet
      title={t(`organization.${kind}.add`)}
      onClose={onClose}
      footer={<Button label={t('common.save')} fill isLoading={isSending} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('organization.name')}
        placeholder={t(`organization.${kind}.placeholder`)}
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
      {kind === 'store' && <TimeZoneField control={form.control} />}
    </Sheet>
  );
}

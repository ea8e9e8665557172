import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { unitFormSchema, type UnitFormValues } from '@/forms/unitForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import type { UnitKind } from '@/hooks/organization/useOrganization';
import {
  getUnitDraftKey,
  useEditedUnit,
  useUnitDetail,
  useUnitWrites,
  type UnitDetail,
} from '@/hooks/organization/useUnits';
import type { DetailProps } from '@/navigation/ListDetail';
import { TimeZoneField } from './TimeZoneField';
import { UnitUsage } from './UnitUsage';

function getFormValues(unit: UnitDetail): UnitFormValues {
  return 'evaluatorCandidates' in unit
    ? { name: unit.name, timeZone: unit.timeZone, evaluatorId: unit.evaluatorId }
    : { name: unit.name };
}

export function UnitEditor({ kind, id, onClose }: DetailProps & { kind: UnitKind }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t(`common.${kind}`)} query={useUnitDetail(kind, id)}>
      {(unit) => (
        <UnitForm
          // The form opens on cached values, and restarts if the server's differ. Typed input is in its draft.
          key={JSON.stringify(getFormValues(unit))}
          kind={kind}
          storedUnit={unit}
          onClose={onClose}
        />
      )}
    </QueryScreen>
  );
}

interface UnitFormProps {
  kind: UnitKind;
  storedUnit: UnitDetail;
  onClose(): void;
}

function UnitForm({ kind, storedUnit, onClose }: UnitFormProps) {
  const { t } = useTranslation();
  const unit = useEditedUnit(kind, storedUnit);
  const { updateUnit, isSending } = useUnitWrites(kind);
  const draftKey = getUnitDraftKey(unit.id);
  const form = useDraftForm({
    draftKey,
    schema: unitFormSchema,
    defaultValues: getFormValues(unit),
  });

  const save = form.handleSubmit(async (values) => {
    const outcome = await updateUnit(unit, values, form);
    if (outcome.status !== 'refused') onClose();
  });

  return (
    <Screen
      title={unit.name}
      subtitle={t(`common.${kind}`)}
      actions={unit.isArchived && <Badge label={t('organization.archived')} />}
      footer={<Button label={t('common.save')} fill isLoading={isSending} onPress={save} />}
    >
      <DraftNotice draftKey={draftKey} onDiscard={onClose} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('organization.name')}
        autoCapitalize="words"
      />
      {'evaluatorCandidates' in unit && (
        <>
          <TimeZoneField control={form.control} />
          <FormSelectField
            control={form.control}
            name="evaluatorId"
            icon="user-check"
            label={t('organization.evaluator')}
            hint={t('organization.evaluatorHint')}
            options={[
              { value: null, label: t('organization.evaluatorAutomatic') },
              ...unit.evaluatorCandidates.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        </>
      )}
      <UnitUsage kind={kind} unit={unit} onDeleted={onClose} />
    </Screen>
  );
}

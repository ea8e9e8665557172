import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { useConfirm } from '@/contexts/FeedbackContext';
import { unitFormSchema } from '@/forms/unitForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import type { UnitKind } from '@/hooks/organization/useOrganization';
import { getUnitDraftKey, useUnitDetail, useUnitWrites } from '@/hooks/organization/useUnits';
import type { DetailProps } from '@/navigation/ListDetail';
import type { Schemas } from '@/services/api/types';
import { TimeZoneField } from './TimeZoneField';

export function UnitEditor({ kind, id, onClose }: DetailProps & { kind: UnitKind }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t(`common.${kind}`)} query={useUnitDetail(kind, id)}>
      {(unit) => <UnitForm kind={kind} unit={unit} onClose={onClose} />}
    </QueryScreen>
  );
}

interface UnitFormProps {
  kind: UnitKind;
  unit: Schemas['UnitDetail'] | Schemas['StoreDetail'];
  onClose(): void;
}

function UnitForm({ kind, unit, onClose }: UnitFormProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { updateUnit, setUnitArchived, deleteUnit, isSending } = useUnitWrites(kind);
  const store = 'timeZone' in unit ? unit : undefined;
  const form = useDraftForm({
    draftKey: getUnitDraftKey(unit.id),
    schema: unitFormSchema,
    defaultValues: { name: unit.name, timeZone: store?.timeZone, evaluatorId: store?.evaluatorId },
  });

  const save = form.handleSubmit(async (values) => {
    const outcome = await updateUnit(unit, values, form);
    if (outcome.status !== 'refused') onClose();
  });

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('organization.deleteTitle', { name: unit.name }),
      message: t('organization.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteUnit(unit)).status !== 'refused') onClose();
  }

  return (
    <Screen
      title={unit.name}
      subtitle={t(`common.${kind}`)}
      actions={unit.isArchived && <Badge label={t('organization.archived')} />}
      footer={<Button label={t('common.save')} fill isLoading={isSending} onPress={save} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('organization.name')}
        autoCapitalize="words"
      />
      {store && (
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
              ...store.evaluatorCandidates.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        </>
      )}
      <Section title={t('organization.usage')}>
        <Row align="stretch">
          <FigureCard label={t('organization.activeUsers')} value={unit.activeUserCount} />
          <FigureCard label={t('organization.disabledUsers')} value={unit.disabledUserCount} />
          <FigureCard label={t('organization.records')} value={unit.recordCount} />
        </Row>
        {unit.allowedActions.length === 0 ? (
          <Hint message={t('organization.inUseHint')} />
        ) : (
          <ListGroup>
            {unit.allowedActions.map((action) =>
              action === 'delete' ? (
                <ListRow
                  key={action}
                  icon="trash-2"
                  tone="danger"
                  title={t('common.delete')}
                  description={t('organization.deleteDescription')}
                  hidesChevron
                  onPress={confirmAndDelete}
                />
              ) : (
                <ListRow
                  key={action}
                  icon={action === 'archive' ? 'archive' : 'rotate-ccw'}
                  tone="warning"
                  title={t(`organization.${action}`)}
                  description={t(`organization.${action}Description`)}
                  hidesChevron
                  onPress={() => setUnitArchived(unit, action === 'archive')}
                />
              ),
            )}
          </ListGroup>
        )}
      </Section>
    </Screen>
  );
}

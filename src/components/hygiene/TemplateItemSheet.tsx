import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup, SwitchRow } from '@/components/ui/ListGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import {
  buildItem,
  buildItemFormValues,
  itemFormSchema,
  type ItemFormValues,
} from '@/forms/hygieneTemplateForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import type { Schemas } from '@/services/api/types';
import { TemperatureInput } from './TemperatureInput';

interface TemplateItemSheetProps {
  storeId: string;
  item: Schemas['HygieneItem'] | undefined;
  onSave(item: Schemas['HygieneItem']): void;
  onRemove(): void;
  onClose(): void;
}

export function TemplateItemSheet(props: TemplateItemSheetProps) {
  const { storeId, item, onSave, onRemove, onClose } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts } = useSession();
  const draftKey = `hygiene-item:${storeId}:${item?.id ?? 'new'}`;
  const form = useDraftForm({
    draftKey,
    schema: itemFormSchema,
    defaultValues: buildItemFormValues(item),
  });

  function finishEditing() {
    void drafts.remove(draftKey);
    onClose();
  }

  const submit = form.handleSubmit((values) => {
    onSave(buildItem(values, item?.id));
    finishEditing();
  });

  async function confirmAndRemove() {
    const isConfirmed = await confirm({
      title: t('hygiene.templates.removeTitle', { name: item?.label }),
      message: t('hygiene.templates.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemove();
    finishEditing();
  }

  return (
    <Sheet
      title={t(item ? 'hygiene.templates.editItem' : 'hygiene.templates.addItem')}
      onClose={onClose}
      footer={
        <>
          {item && (
            <Button
              variant="secondary"
              icon="trash-2"
              label={t('common.remove')}
              fill
              onPress={confirmAndRemove}
            />
          )}
          <Button label={t(item ? 'common.done' : 'common.add')} fill onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('hygiene.templates.label')}
        placeholder={t('hygiene.templates.labelPlaceholder')}
        maxLength={200}
      />
      <TemperatureLimitFields control={form.control} />
    </Sheet>
  );
}

function TemperatureLimitFields({ control }: { control: Control<ItemFormValues> }) {
  const { t } = useTranslation();
  const asksTemperature = useController({ control, name: 'asksTemperature' }).field;
  const bound = useController({ control, name: 'bound' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  const limitError = useController({ control, name: 'limit' }).fieldState.error;
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="thermometer"
          title={t('hygiene.templates.asksTemperature')}
          description={t('hygiene.templates.asksTemperatureHint')}
          value={asksTemperature.value}
          onChange={asksTemperature.onChange}
        />
      </ListGroup>
      {asksTemperature.value && (
        <Field label={t('hygiene.templates.limit')} error={limitError?.message}>
          <Column>
            <Row gap={10}>
              <Column style={styles.bound}>
                <SegmentedControl
                  label={t('hygiene.templates.bound')}
                  options={(['max', 'min'] as const).map((value) => ({
                    value,
                    label: t(`hygiene.templates.bounds.${value}`),
                  }))}
                  value={bound.value}
                  onChange={bound.onChange}
                />
              </Column>
              <Column style={styles.unit}>
                <SegmentedControl
                  label={t('hygiene.templates.unit')}
                  options={(['C', 'F'] as const).map((value) => ({
                    value,
                    label: t('hygiene.temperature.unit', { unit: value }),
                  }))}
                  value={unit.value}
                  onChange={unit.onChange}
                />
              </Column>
            </Row>
            <TemperatureInput
              control={control}
              name="limit"
              label={t('hygiene.templates.limit')}
              unit={unit.value}
            />
          </Column>
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bound: { flex: 5 }, unit: { flex: 3 } });

import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, ItemCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/Field';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ReorderButtons } from '@/components/ui/ReorderButtons';
import { Section } from '@/components/ui/Section';
import { buildDefaultItems, type TemplateFormValues } from '@/forms/hygieneTemplateForm';
import type { Schemas } from '@/services/api/types';
import { moveItem } from '@/utils/arrays';
import { formatLimit } from '@/utils/temperature';
import { TemplateItemSheet } from './TemplateItemSheet';

type Item = Schemas['HygieneItem'];

interface TemplateItemsProps {
  control: Control<TemplateFormValues>;
  storeId: string;
}

export function TemplateItems({ control, storeId }: TemplateItemsProps) {
  const { t } = useTranslation();
  const {
    field: { value: items, onChange },
    fieldState: { error },
  } = useController({ control, name: 'items' });
  const [isReordering, setIsReordering] = useState(false);
  /** `item` is absent for a new one. */
  const [sheet, setSheet] = useState<{ item?: Item }>();

  function saveItem(saved: Item) {
    const isNew = !items.some((item) => item.id === saved.id);
    onChange(
      isNew ? [...items, saved] : items.map((item) => (item.id === saved.id ? saved : item)),
    );
  }

  function renderItem(item: Item, index: number) {
    const { id, label, temperature } = item;
    return (
      <ItemCard
        key={id}
        title={label}
        description={temperature ? formatLimit(temperature) : t('hygiene.templates.plainItem')}
        leading={
          !isReordering && (
            <IconTile
              name={temperature ? 'thermometer' : 'check-square'}
              tone={temperature ? 'info' : 'success'}
            />
          )
        }
        trailing={
          isReordering ? (
            <ReorderButtons
              name={label}
              index={index}
              itemCount={items.length}
              onMove={(toIndex) => onChange(moveItem(items, index, toIndex))}
            />
          ) : (
            <Icon name="edit-2" size={16} />
          )
        }
        onPress={isReordering ? undefined : () => setSheet({ item })}
      />
    );
  }

  return (
    <Section
      title={t('hygiene.templates.items')}
      trailing={
        items.length > 1 && (
          <Button
            variant="link"
            label={t(isReordering ? 'common.done' : 'hygiene.templates.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
    >
      <Column gap={8}>
        {items.map(renderItem)}
        {items.length === 0 && (
          <Card>
            <EmptyState
              icon="check-square"
              title={t('hygiene.templates.emptyTitle')}
              message={t('hygiene.templates.emptyMessage')}
              action={{
                label: t('hygiene.templates.useDefaults'),
                onPress: () => onChange(buildDefaultItems()),
              }}
            />
          </Card>
        )}
        <FieldError message={error?.message} />
        <Row>
          <Button
            variant="link"
            icon="plus"
            label={t('hygiene.templates.addItem')}
            onPress={() => setSheet({})}
          />
        </Row>
      </Column>
      {sheet && (
        <TemplateItemSheet
          storeId={storeId}
          item={sheet.item}
          onSave={saveItem}
          onRemove={() => onChange(items.filter((item) => item.id !== sheet.item?.id))}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Section>
  );
}

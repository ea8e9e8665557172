import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useStoreStatuses } from '@/hooks/hygiene/useStoreStatuses';
import { useTemplateWrites } from '@/hooks/hygiene/useTemplates';
import type { Schemas } from '@/services/api/types';
import { toggleItem } from '@/utils/arrays';

interface CopyTemplateSheetProps {
  template: Schemas['HygieneTemplate'];
  onClose(): void;
}

export function CopyTemplateSheet({ template, onClose }: CopyTemplateSheetProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { query, statuses } = useStoreStatuses();
  const { copyTemplate, isSending } = useTemplateWrites(template);
  const [storeIds, setStoreIds] = useState<string[]>([]);
  const targets = statuses.filter(({ storeId }) => storeId !== template.storeId);
  const areAllChosen = storeIds.length === targets.length;

  async function confirmAndCopy() {
    const replacedCount = targets.filter(
      ({ storeId, itemCount }) => storeIds.includes(storeId) && itemCount > 0,
    ).length;
    const isConfirmed =
      replacedCount === 0 ||
      (await confirm({
        title: t('hygiene.templates.replaceTitle', { count: replacedCount }),
        message: t('hygiene.templates.replaceMessage'),
        confirmLabel: t('hygiene.templates.replace'),
        isDestructive: true,
      }));
    if (isConfirmed && (await copyTemplate(storeIds)).status !== 'refused') onClose();
  }

  const renderTargets = () => (
    <Column gap={2}>
      {targets.length > 1 && (
        <ChoiceRow
          role="checkbox"
          label={t('hygiene.templates.copyAll')}
          isChecked={areAllChosen}
          onPress={() => setStoreIds(areAllChosen ? [] : targets.map(({ storeId }) => storeId))}
        />
      )}
      {targets.map(({ storeId, storeName, itemCount }) => (
        <ChoiceRow
          key={storeId}
          role="checkbox"
          label={storeName}
          description={
            itemCount > 0
              ? t('hygiene.templates.copyReplaces', { count: itemCount })
              : t('hygiene.stores.notSetUp')
          }
          isChecked={storeIds.includes(storeId)}
          onPress={() => setStoreIds((chosenIds) => toggleItem(chosenIds, storeId))}
        />
      ))}
    </Column>
  );

  return (
    <Sheet
      title={t('hygiene.templates.copy')}
      subtitle={t('hygiene.templates.copyFrom', { name: template.storeName })}
      onClose={onClose}
      footer={
        <Button
          label={t('hygiene.templates.copyTo', { count: storeIds.length })}
          fill
          isDisabled={storeIds.length === 0}
          isLoading={isSending}
          onPress={confirmAndCopy}
        />
      }
    >
      <QueryView query={query}>{renderTargets}</QueryView>
    </Sheet>
  );
}

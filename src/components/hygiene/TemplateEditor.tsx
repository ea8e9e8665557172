import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingBadge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormDateTimeField } from '@/components/ui/DateTimeField';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { templateFormSchema, type TemplateFormValues } from '@/forms/hygieneTemplateForm';
import { useDraft, useDraftForm } from '@/hooks/api/useDraft';
import { useIsPending } from '@/hooks/api/usePendingWrites';
import { useStoreStatuses } from '@/hooks/hygiene/useStoreStatuses';
import { getTemplateKey, useTemplate, useTemplateWrites } from '@/hooks/hygiene/useTemplates';
import type { Schemas } from '@/services/api/types';
import { ClosedWeekdaysField } from './ClosedWeekdaysField';
import { CopyTemplateSheet } from './CopyTemplateSheet';
import { TemplateItems } from './TemplateItems';

export function TemplateEditor({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const draft = useDraft<TemplateFormValues>(getTemplateKey(storeId));
  return (
    <QueryScreen title={t('hygiene.templates.editorTitle')} query={useTemplate(storeId)}>
      {(template) => (
        // Without a draft, the form follows the saved version.
        <TemplateForm key={draft ? draft.baseId : template.id} template={template} draft={draft} />
      )}
    </QueryScreen>
  );
}

interface TemplateFormProps {
  template: Schemas['HygieneTemplate'];
  draft: TemplateFormValues | undefined;
}

function TemplateForm({ template, draft }: TemplateFormProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts } = useSession();
  const { id, storeId, cutoffTime, closedWeekdays, items } = template;
  const draftKey = getTemplateKey(storeId);
  const isPending = useIsPending(draftKey);
  const { saveTemplate, isSending } = useTemplateWrites(template);
  const hasOtherStores = useStoreStatuses().statuses.some((status) => status.storeId !== storeId);
  const [isCopying, setIsCopying] = useState(false);
  const savedValues = { baseId: id, cutoffTime, closedWeekdays, items };
  const form = useDraftForm({ draftKey, schema: templateFormSchema, defaultValues: savedValues });

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('hygiene.templates.discardTitle'),
      message: t('hygiene.templates.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.reset(savedValues);
    await drafts.remove(draftKey);
  }

  return (
    <Screen
      title={template.storeName}
      subtitle={t('hygiene.templates.editorTitle')}
      actions={isPending && <PendingBadge />}
      footer={
        draft ? (
          <>
            <Button
              variant="secondary"
              label={t('common.discard')}
              fill
              onPress={confirmAndDiscard}
            />
            <Button
              label={t('common.save')}
              fill
              isLoading={isSending}
              onPress={form.handleSubmit(saveTemplate)}
            />
          </>
        ) : (
          id !== null &&
          hasOtherStores && (
            <Button
              variant="tinted"
              icon="copy"
              label={t('hygiene.templates.copy')}
              fill
              onPress={() => setIsCopying(true)}
            />
          )
        )
      }
    >
      {draft && draft.baseId !== id && !isPending && (
        <Banner
          tone="warning"
          title={t('hygiene.templates.changedTitle')}
          message={t('hygiene.templates.changedMessage')}
        />
      )}
      <TemplateItems control={form.control} storeId={storeId} />
      <FormDateTimeField
        control={form.control}
        name="cutoffTime"
        mode="time"
        label={t('hygiene.templates.cutoff')}
        hint={t('hygiene.templates.cutoffHint')}
      />
      <ClosedWeekdaysField control={form.control} />
      {isCopying && <CopyTemplateSheet template={template} onClose={() => setIsCopying(false)} />}
    </Screen>
  );
}

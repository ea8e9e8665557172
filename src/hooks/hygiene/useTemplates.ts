import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { TemplateFormValues } from '@/forms/hygieneTemplateForm';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';

type Template = Schemas['HygieneTemplate'];

/** Names both the draft and the queued writes of a store's template. */
export const getTemplateKey = (storeId: string) => `hygiene-template:${storeId}`;

/** A store's template with its queued save applied, so that a second offline edit builds on the first. */
export function useTemplate(storeId: string) {
  const query = useApiQuery('GET /stores/{id}/hygiene-template', { path: { id: storeId } });
  const pendingBody = usePendingWrites('PUT /stores/{id}/hygiene-template')
    .filter(({ input }) => input.path.id === storeId)
    .at(-1)?.input.body;
  if (!query.data || !pendingBody) return query;

  const data: Template = {
    ...query.data,
    id: pendingBody.id ?? query.data.id,
    cutoffTime: pendingBody.cutoffTime ?? query.data.cutoffTime,
    closedWeekdays: pendingBody.closedWeekdays ?? query.data.closedWeekdays,
    items: pendingBody.items.flatMap(({ id, ...item }) => (id ? { id, ...item } : [])),
  };
  return { ...query, data };
}

export function useTemplateWrites({ id: expectedId, storeId, storeName }: Template) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const path = { id: storeId };
  const recordKey = getTemplateKey(storeId);

  return {
    isSending,
    saveTemplate: ({ items, cutoffTime, closedWeekdays }: TemplateFormValues) =>
      send(
        'PUT /stores/{id}/hygiene-template',
        { path, body: { id: randomUUID(), expectedId, items, cutoffTime, closedWeekdays } },
        {
          recordKey,
          draftKey: recordKey,
          label: t('hygiene.templates.saveLabel', { name: storeName }),
          successMessage: t('hygiene.templates.saved'),
        },
      ),
    copyTemplate: (storeIds: string[]) =>
      send(
        'POST /stores/{id}/hygiene-template/copy',
        { path, body: { storeIds } },
        {
          recordKey,
          label: t('hygiene.templates.copyLabel', { name: storeName }),
          successMessage: t('hygiene.templates.copied', { count: storeIds.length }),
        },
      ),
  };
}

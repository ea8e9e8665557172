import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { ErrorTargetForm } from '@/forms/showFormError';
import type { UnitFormValues } from '@/forms/unitForm';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import { useOrganization, type UnitKind } from './useOrganization';

type UnitForm = ErrorTargetForm<UnitFormValues>;

/** One key for the whole kind, so that a queued reorder follows the queued creation of a unit that it names. */
const getRecordKey = (kind: UnitKind) => `${kind}s`;

export const getUnitDraftKey = (id: string) => `unit:${id}`;

/** The units of one kind, with queued additions and the queued order applied. */
export function useUnits(kind: UnitKind) {
  const query = useOrganization();
  const creations = usePendingWrites(`POST /${kind}s`);
  const changes = usePendingWrites(`PATCH /${kind}s/{id}`, `DELETE /${kind}s/{id}`);
  const pendingOrder = usePendingWrites(`PUT /${kind}s/order`).at(-1)?.input.body.ids;

  const storedUnits: (Schemas['Unit'] & { timeZone?: string })[] = query.data?.[`${kind}s`] ?? [];
  const units = [
    ...storedUnits.map((unit) => ({
      ...unit,
      isPending: changes.some(({ input }) => input.path.id === unit.id),
      isStored: true,
    })),
    ...creations
      .filter(({ input }) => !storedUnits.some((unit) => unit.id === input.body.id))
      .map(({ id, input }) => ({
        id,
        timeZone: undefined,
        ...input.body,
        isArchived: false,
        isPending: true,
        isStored: false,
      })),
  ];
  if (pendingOrder) units.sort((a, b) => pendingOrder.indexOf(a.id) - pendingOrder.indexOf(b.id));
  return { query, units };
}

export function useUnitDetail(kind: UnitKind, id: string) {
  return useApiQuery(`GET /${kind}s/{id}`, { path: { id } });
}

export function useTimeZones() {
  return useApiQuery('GET /time-zones', {}, { staleTime: Infinity });
}

export function useUnitWrites(kind: UnitKind) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  const recordKey = getRecordKey(kind);
  const describeSave = (name: string) => ({
    recordKey,
    label: t('organization.writeLabels.save', { name }),
    successMessage: t('common.saved'),
  });

  return {
    isSending,
    createUnit: (values: UnitFormValues, form: UnitForm) =>
      send(
        `POST /${kind}s`,
        { body: { id: randomUUID(), ...values } },
        { ...describeSave(values.name), form },
      ),
    updateUnit: ({ id, name }: Schemas['Unit'], body: UnitFormValues, form: UnitForm) =>
      send(
        `PATCH /${kind}s/{id}`,
        { path: { id }, body },
        { ...describeSave(name), form, draftKey: getUnitDraftKey(id) },
      ),
    setUnitArchived: ({ id, name }: Schemas['Unit'], isArchived: boolean) =>
      send(`PATCH /${kind}s/{id}`, { path: { id }, body: { isArchived } }, describeSave(name)),
    deleteUnit: ({ id, name }: Schemas['Unit']) =>
      send(
        `DELETE /${kind}s/{id}`,
        { path: { id } },
        {
          recordKey,
          label: t('organization.writeLabels.delete', { name }),
          successMessage: t('organization.deleted', { name }),
        },
      ),
    reorderUnits: (ids: string[]) =>
      send(
        `PUT /${kind}s/order`,
        { body: { ids } },
        {
          recordKey,
          label: t('organization.writeLabels.reorder', { name: t(`organization.${kind}.title`) }),
        },
      ),
  };
}

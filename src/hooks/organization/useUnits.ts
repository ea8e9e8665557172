import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { ErrorTargetForm } from '@/forms/showFormError';
import type { UnitFormValues } from '@/forms/unitForm';
import { useApiQuery } from '@/hooks/api/useApiQuery';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import { applyPendingEdits } from '@/utils/pendingEdits';
import { useOrganization, type UnitKind } from './useOrganization';

export type UnitDetail = Schemas['UnitDetail'] | Schemas['StoreDetail'];
type UnitForm = ErrorTargetForm<UnitFormValues>;

/** One key for the whole kind, so that a queued reorder follows the queued creation of a unit that it names. */
const getRecordKey = (kind: UnitKind) => `${kind}s`;

export const getUnitDraftKey = (id: string) => `unit:${id}`;
export const getNewUnitDraftKey = (kind: UnitKind) => `unit:new-${kind}`;

/** The units of one kind, with the queued additions, edits and order applied. */
export function useUnits(kind: UnitKind) {
  const query = useOrganization();
  const creations = usePendingWrites(`POST /${kind}s`);
  const edits = usePendingWrites(`PATCH /${kind}s/{id}`);
  const deletions = usePendingWrites(`DELETE /${kind}s/{id}`);
  const pendingOrder = usePendingWrites(`PUT /${kind}s/order`).at(-1)?.input.body.ids ?? [];

  const storedUnits: (Schemas['Unit'] & { timeZone?: string })[] = query.data?.[`${kind}s`] ?? [];
  const changedIds = [...edits, ...deletions].map(({ input }) => input.path.id);
  const units = [
    ...storedUnits.map((unit) => ({
      ...applyPendingEdits(unit, edits),
      isPending: changedIds.includes(unit.id),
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
  // A unit that was added after the reorder stays last.
  const getSortIndex = (id: string) =>
    pendingOrder.includes(id) ? pendingOrder.indexOf(id) : pendingOrder.length;
  return { query, units: units.sort((a, b) => getSortIndex(a.id) - getSortIndex(b.id)) };
}

export function useUnitDetail(kind: UnitKind, id: string) {
  return useApiQuery(`GET /${kind}s/{id}`, { path: { id } });
}

/** Returns `unit` with its queued edits applied. */
export function useEditedUnit(kind: UnitKind, unit: UnitDetail): UnitDetail {
  return applyPendingEdits(unit, usePendingWrites(`PATCH /${kind}s/{id}`));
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
        { ...describeSave(values.name), form, draftKey: getNewUnitDraftKey(kind) },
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
          draftKey: getUnitDraftKey(id),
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

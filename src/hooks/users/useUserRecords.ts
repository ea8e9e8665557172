/** Career entries, qualifications and interviews. They are read with the profile and written one by one. */
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { ErrorTargetForm } from '@/forms/showFormError';
import type {
  CareerEntryFormValues,
  InterviewFormValues,
  QualificationFormValues,
} from '@/forms/userForms';
import { usePendingWrites } from '@/hooks/api/usePendingWrites';
import { useWrite } from '@/hooks/api/useWrite';
import type { Schemas } from '@/services/api/types';
import { applyPendingEdits } from '@/utils/pendingEdits';

/** The record's segment in API paths. */
export type RecordKind = 'career-entries' | 'qualifications' | 'interviews';
export type RecordValues = CareerEntryFormValues | InterviewFormValues | QualificationFormValues;

type Profile = Schemas['UserProfile'];

export function getRecordDraftKey(kind: RecordKind, userId: string, recordId = 'new'): string {
  return `${kind}:${userId}:${recordId}`;
}

/** Applies the queued writes to `storedItems`. `createdItems` are the queued creations for every user, oldest first. */
function useItemsWithPendingWrites<Item extends { id: string; userId: string }>(
  kind: RecordKind,
  userId: string,
  storedItems: Item[],
  createdItems: NoInfer<Item>[],
): (Item & { isPending: boolean })[] {
  const edits = usePendingWrites(`PATCH /${kind}/{id}`);
  const deletedIds = usePendingWrites(`DELETE /${kind}/{id}`).map(({ input }) => input.path.id);
  const newItems = createdItems
    .filter((item) => item.userId === userId && !storedItems.some(({ id }) => id === item.id))
    .reverse();
  return [...newItems, ...storedItems]
    .filter((item) => !deletedIds.includes(item.id))
    .map((item) => ({
      ...applyPendingEdits(item, edits),
      isPending: newItems.includes(item) || edits.some(({ input }) => input.path.id === item.id),
    }));
}

export function useCareerEntries(profile: Profile) {
  const createdItems = usePendingWrites('POST /users/{id}/career-entries').map(
    ({ id, input }): Schemas['CareerEntry'] => ({
      id,
      userId: input.path.id,
      kind: 'manual',
      to: null,
      storeId: null,
      ...input.body,
    }),
  );
  return useItemsWithPendingWrites(
    'career-entries',
    profile.id,
    profile.careerEntries,
    createdItems,
  );
}

export function useQualifications(profile: Profile) {
  const createdItems = usePendingWrites('POST /users/{id}/qualifications').map(
    ({ id, input }): Schemas['Qualification'] => ({
      id,
      userId: input.path.id,
      expires: null,
      expiry: null,
      ...input.body,
    }),
  );
  return useItemsWithPendingWrites(
    'qualifications',
    profile.id,
    profile.qualifications,
    createdItems,
  );
}

export function useInterviews(profile: Profile) {
  const interviewer = useCurrentUser();
  const createdItems = usePendingWrites('POST /users/{id}/interviews').map(
    ({ id, input }): Schemas['Interview'] => ({
      id,
      userId: input.path.id,
      interviewerId: interviewer.id,
      interviewerName: interviewer.displayName,
      editorName: null,
      allowedActions: ['edit', 'delete'],
      ...input.body,
    }),
  );
  return useItemsWithPendingWrites(
    'interviews',
    profile.id,
    profile.interviews ?? [],
    createdItems,
  );
}

/** Writes the record `recordId`, or a new one without it. `title` names it among the unsent changes. */
export function useRecordWrites(kind: RecordKind, user: Schemas['User'], recordId?: string) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  // One key for the kind, so that a queued edit follows the queued creation of its record.
  const recordKey = `${kind}:${user.id}`;
  const draftKey = getRecordDraftKey(kind, user.id, recordId);
  const name = user.displayName;

  function saveRecord<Values extends RecordValues>(
    title: string,
    values: Values,
    form: ErrorTargetForm<Values>,
  ) {
    const body: RecordValues = values;
    const label = t('users.records.saveLabel', { title, name });
    const options = { recordKey, draftKey, label, successMessage: t('common.saved'), form };
    return recordId
      ? send(`PATCH /${kind}/{id}`, { path: { id: recordId }, body }, options)
      : send(
          `POST /users/{id}/${kind}`,
          { path: { id: user.id }, body: { ...body, id: randomUUID() } },
          options,
        );
  }

  function deleteRecord(title: string, id: string) {
    const label = t('users.records.deleteLabel', { title, name });
    const options = { recordKey, draftKey, label, successMessage: t('users.records.deleted') };
    return send(`DELETE /${kind}/{id}`, { path: { id } }, options);
  }

  return { saveRecord, deleteRecord, isSending };
}

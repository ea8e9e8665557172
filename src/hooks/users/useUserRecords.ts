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

/** The record's segment in API paths. */
export type RecordKind = 'career-entries' | 'qualifications' | 'interviews';
export type RecordValues = CareerEntryFormValues | InterviewFormValues | QualificationFormValues;
export type Listed<Item> = Item & { isPending?: boolean };

type Profile = Schemas['UserProfile'];

export function getRecordDraftKey(kind: RecordKind, userId: string, recordId = 'new'): string {
  return `${kind}:${userId}:${recordId}`;
}

/** Applies the queued writes to `storedItems`. `serverFields` completes an item that the server has not seen. */
function useItemsWithPendingWrites<Item extends { id: string }>(
  kind: RecordKind,
  userId: string,
  storedItems: Item[],
  serverFields: Partial<Item>,
): Listed<Item>[] {
  const creations = usePendingWrites(`POST /users/{id}/${kind}`);
  const updates = usePendingWrites(`PATCH /${kind}/{id}`);
  const deletions = usePendingWrites(`DELETE /${kind}/{id}`);

  const createdItems = creations
    .filter(({ input }) => input.path.id === userId && !storedItems.some(({ id }) => id === input.body.id))
    .map(({ input }) => ({ ...serverFields, ...input.body, userId, isPending: true }) as Listed<Item>);
  return [...createdItems.reverse(), ...storedItems]
    .filter((item) => !deletions.some(({ input }) => input.path.id === item.id))
    .map((item) => {
      const update = updates.filter(({ input }) => input.path.id === item.id).at(-1);
      return update ? { ...item, ...update.input.body, isPending: true } : item;
    });
}

export function useCareerEntries(profile: Profile) {
  return useItemsWithPendingWrites('career-entries', profile.id, profile.careerEntries, { kind: 'manual' });
}

export function useQualifications(profile: Profile) {
  return useItemsWithPendingWrites('qualifications', profile.id, profile.qualifications, { expiry: null });
}

export function useInterviews(profile: Profile) {
  const { id, displayName } = useCurrentUser();
  return useItemsWithPendingWrites('interviews', profile.id, profile.interviews ?? [], {
    interviewerId: id,
    interviewerName: displayName,
    editorName: null,
    allowedActions: ['edit', 'delete'],
  });
}

/** Writes the record `recordId`, or a new one without it. `title` names it among the unsent changes. */
export function useRecordWrites(kind: RecordKind, user: Schemas['User'], recordId?: string) {
  const { t } = useTranslation();
  const { send, isSending } = useWrite();
  // One key for the kind, so that a queued edit follows the queued creation of its record.
  const recordKey = `${kind}:${user.id}`;
  const draftKey = getRecordDraftKey(kind, user.id, recordId);
  const name = user.displayName;

  function saveRecord<Values extends RecordValues>(title: string, values: Values, form: ErrorTargetForm<Values>) {
    const body: RecordValues = values;
    const label = t('users.records.saveLabel', { title, name });
    const options = { recordKey, draftKey, label, successMessage: t('common.saved'), form };
    return recordId
      ? send(`PATCH /${kind}/{id}`, { path: { id: recordId }, body }, options)
      : send(`POST /users/{id}/${kind}`, { path: { id: user.id }, body: { ...body, id: randomUUID() } }, options);
  }

  function deleteRecord(title: string, id: string) {
    const label = t('users.records.deleteLabel', { title, name });
    const options = { recordKey, draftKey, label, successMessage: t('users.records.deleted') };
    return send(`DELETE /${kind}/{id}`, { path: { id } }, options);
  }

  return { saveRecord, deleteRecord, isSending };
}

import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { parseTemperature } from '@/utils/temperature';
import { createTextSchema } from './fields';
import { getTemperatureError } from './temperatureField';

export const MAX_NOTE_LENGTH = 1000;

const answerFields = z.object({
  /** The draft holds its items, so it outlives a change of the template. */
  item: z.custom<Schemas['HygieneItem']>(),
  /** Null until it is marked. On a temperature item, false means that no reading could be taken. */
  ok: z.boolean().nullable(),
  reading: z.string(),
  note: createTextSchema(MAX_NOTE_LENGTH),
  photoPaths: z.array(z.string()),
});

export type Answer = z.infer<typeof answerFields>;

export function needsReading({ item, ok }: Answer): boolean {
  return item.temperature !== undefined && ok !== false;
}

/** Null while the item is unanswered. The server decides again; this asks for the note while offline. */
export function decideIsOk(answer: Answer): boolean | null {
  const { temperature } = answer.item;
  if (!temperature || !needsReading(answer)) return answer.ok;
  const reading = parseTemperature(answer.reading);
  if (reading === undefined) return null;
  return temperature.bound === 'max' ? reading <= temperature.limit : reading >= temperature.limit;
}

export function findAnswerIssue(answer: Answer): { field: string; message: string } | undefined {
  const readingError = needsReading(answer) && getTemperatureError(answer.reading);
  if (readingError) return { field: 'reading', message: readingError };
  const isOk = decideIsOk(answer);
  if (isOk === null) return { field: 'ok', message: i18n.t('hygiene.checklist.answerRequired') };
  if (!isOk && answer.note.trim() === '') {
    return { field: 'note', message: i18n.t('hygiene.checklist.noteRequired') };
  }
  return undefined;
}

export const checkFormSchema = z.object({
  id: z.string(),
  date: z.string(),
  templateVersion: z.number(),
  typedName: createTextSchema(100),
  answers: z.array(
    answerFields.superRefine((answer, context) => {
      const issue = findAnswerIssue(answer);
      if (issue) context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
    }),
  ),
});

export type CheckFormValues = z.infer<typeof checkFormSchema>;

export function buildBlankCheck(
  template: Schemas['HygieneTemplate'],
  date: string,
): CheckFormValues {
  return {
    id: randomUUID(),
    date,
    templateVersion: template.version,
    typedName: '',
    answers: template.items.map((item) => ({
      item,
      ok: null,
      reading: '',
      note: '',
      photoPaths: [],
    })),
  };
}

/** An item that was changed back to OK keeps its note and photo in the draft, and sends neither. */
export function buildResult(answer: Answer): Schemas['HygieneResult'] {
  const reading = needsReading(answer) ? parseTemperature(answer.reading) : undefined;
  return decideIsOk(answer)
    ? { ok: true, reading }
    : { ok: false, reading, note: answer.note.trim(), photoPath: answer.photoPaths[0] };
}

export function listReportableAnswers({ answers }: CheckFormValues): Answer[] {
  return answers.filter((answer) => decideIsOk(answer) === false && !findAnswerIssue(answer));
}

export const followUpFormSchema = z.object({ note: createTextSchema(MAX_NOTE_LENGTH) });
export const requiredFollowUpFormSchema = z.object({ note: followUpFormSchema.shape.note.min(1) });

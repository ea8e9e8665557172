import { createFieldError } from '../../errors.js';
import type { Submission } from './schemas.js';
import type { HygieneItem, HygieneResult, TemperatureLimit } from './tables.js';

type ResultInput = Submission['results'][string];

function isWithinLimit(reading: number, { bound, limit }: TemperatureLimit): boolean {
  return bound === 'max' ? reading <= limit : reading >= limit;
}

function createResultError(item: HygieneItem, field: string, code: string, message: string) {
  return createFieldError(`results.${item.id}.${field}`, code, `${message}, itemId=${item.id}`, {
    label: item.label,
  });
}

/** A reading decides the result. Without one, a temperature item can only be NG, as with a broken probe. */
function decideIsOk(item: HygieneItem, { ok, reading }: ResultInput): boolean {
  if (reading !== undefined) {
    if (item.temperature) return isWithinLimit(reading, item.temperature);
    throw createResultError(item, 'reading', 'validation_failed', 'The item takes no reading');
  }
  if (item.temperature && ok !== false) {
    throw createResultError(item, 'reading', 'hygiene_reading_required', 'reading is required');
  }
  if (ok === undefined) {
    throw createResultError(item, 'ok', 'hygiene_result_required', 'ok is required');
  }
  return ok;
}

/** Returns one result for each of `items`, and refuses a missing, foreign or incomplete one. */
export function decideResults(
  items: HygieneItem[],
  inputs: Submission['results'],
): Record<string, HygieneResult> {
  const foreignId = Object.keys(inputs).find((id) => !items.some((item) => item.id === id));
  if (foreignId) {
    throw createFieldError(
      `results.${foreignId}`,
      'hygiene_unknown_item',
      `The template has no such item, received itemId=${foreignId}`,
    );
  }

  const entries = items.map((item) => {
    const input = inputs[item.id] ?? {};
    const ok = decideIsOk(item, input);
    if (!ok && !input.note) {
      throw createResultError(item, 'note', 'hygiene_note_required', 'An NG result needs a note');
    }
    return [item.id, { ...input, ok, note: input.note || undefined }];
  });
  return Object.fromEntries(entries);
}

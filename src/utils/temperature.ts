import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { formatNumber } from './format';

type TemperatureLimit = Schemas['TemperatureLimit'];

const MIN_DEGREES = -99.9;
const MAX_DEGREES = 599.9;

/** Maps full-width characters, typographic dashes and the decimal comma to ASCII. */
function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').trim().replace(/[−–—]/, '-').replace(',', '.');
}

/** Returns undefined unless `text` is a temperature that the API accepts, with at most one decimal. */
export function parseTemperature(text: string): number | undefined {
  const normalized = normalizeNumberText(text);
  if (!/^[+-]?(\d+(\.\d?0*)?|\.\d0*)$/.test(normalized)) return undefined;
  const degrees = Number(normalized);
  return degrees >= MIN_DEGREES && degrees <= MAX_DEGREES ? degrees : undefined;
}

export function toggleSign(text: string): string {
  const unsigned = text.trim().replace(/^[+\-−–—－]/, '');
  return normalizeNumberText(text).startsWith('-') ? unsigned : `-${unsigned}`;
}

export function formatTemperature(degrees: number, unit: TemperatureLimit['unit']): string {
  return i18n.t('hygiene.temperature.value', { degrees: formatNumber(degrees), unit });
}

export function formatLimit({ bound, limit, unit }: TemperatureLimit): string {
  return i18n.t(`hygiene.temperature.${bound}`, { temperature: formatTemperature(limit, unit) });
}

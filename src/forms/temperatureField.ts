import { i18n } from '@/i18n';
import { parseTemperature } from '@/utils/temperature';

export function getTemperatureError(text: string): string | undefined {
  if (text.trim() === '') return i18n.t('hygiene.temperature.required');
  return parseTemperature(text) === undefined ? i18n.t('hygiene.temperature.invalid') : undefined;
}

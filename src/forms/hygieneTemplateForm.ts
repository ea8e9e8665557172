import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { i18n } from '@/i18n';
import type { Schemas } from '@/services/api/types';
import { parseTemperature } from '@/utils/temperature';
import { createRequiredTextSchema } from './fields';
import { getTemperatureError } from './temperatureField';

type Item = Schemas['HygieneItem'];

const MAX_ITEM_COUNT = 60;

export const templateFormSchema = z.object({
  /** The id of the version that editing started from. Null for a store's first template. */
  baseId: z.string().nullable(),
  cutoffTime: z.string(),
  closedWeekdays: z.array(z.number()),
  items: z
    .array(z.custom<Item>())
    .min(1, { error: () => i18n.t('hygiene.templates.itemsRequired') })
    .max(MAX_ITEM_COUNT, {
      error: () => i18n.t('hygiene.templates.tooManyItems', { maximum: MAX_ITEM_COUNT }),
    }),
});

export type TemplateFormValues = z.infer<typeof templateFormSchema>;

export const itemFormSchema = z
  .object({
    label: createRequiredTextSchema(200),
    asksTemperature: z.boolean(),
    bound: z.enum(['max', 'min']),
    limit: z.string(),
    unit: z.enum(['C', 'F']),
  })
  .superRefine(({ asksTemperature, limit }, context) => {
    const message = asksTemperature && getTemperatureError(limit);
    if (message) context.addIssue({ code: 'custom', path: ['limit'], message });
  });

export type ItemFormValues = z.infer<typeof itemFormSchema>;

export function buildItemFormValues(item: Item | undefined): ItemFormValues {
  const temperature = item?.temperature;
  return {
    label: item?.label ?? '',
    asksTemperature: temperature !== undefined,
    bound: temperature?.bound ?? 'max',
    limit: temperature ? String(temperature.limit) : '',
    unit: temperature?.unit ?? 'C',
  };
}

export function buildItem(values: ItemFormValues, id = randomUUID()): Item {
  const { label, asksTemperature, bound, unit } = values;
  const limit = asksTemperature ? parseTemperature(values.limit) : undefined;
  return limit === undefined ? { id, label } : { id, label, temperature: { bound, limit, unit } };
}

const defaultItems = [
  { key: 'deliveries' },
  { key: 'fridge', temperature: { bound: 'max', limit: 5, unit: 'C' } },
  { key: 'freezer', temperature: { bound: 'max', limit: -15, unit: 'C' } },
  { key: 'separation' },
  { key: 'utensils' },
  { key: 'toilets' },
  { key: 'health' },
  { key: 'hands' },
] as const;

export function buildDefaultItems(): Item[] {
  return defaultItems.map(({ key, ...item }) => ({
    ...item,
    id: randomUUID(),
    label: i18n.t(`hygiene.templates.defaultItems.${key}`),
  }));
}

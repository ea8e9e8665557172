import { z } from '@hono/zod-openapi';
import { createFieldError } from '../errors.js';

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Builds a keyset page from a query that selected `limit + 1` rows. */
export function buildPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown[],
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

/** For lists that are short by nature and always returned whole. */
export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function parseCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError(
      'cursor',
      'validation_failed',
      'cursor must be a nextCursor of this list',
    );
  }
}

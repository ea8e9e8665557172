import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export function selectJsonObject(fields: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(fields).map(([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** The rows of `query` as a JSON array of objects, in the order of its `order by`. */
export function selectJsonRows<Row>(query: SQL): SQL<Row[]> {
  return sql`(select coalesce(json_agg(json_row), '[]') from (${query}) as json_row)`;
}

/** Matches `Date.prototype.toISOString`, where PostgreSQL's own JSON would end in "+00:00". */
export function selectIsoInstant<Instant extends string | null>(instant: SQLWrapper): SQL<Instant> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

import { foreignKey, timestamp, unique, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

interface CompanyScopedColumns {
  id: AnyPgColumn;
  companyId: AnyPgColumn;
}

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default: values come from the injected clock. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Makes a table a valid target of `referenceInCompany`. */
export function declareCompanyKey(table: CompanyScopedColumns) {
  return unique().on(table.companyId, table.id);
}

/** A foreign key that includes `company_id`, so that PostgreSQL refuses a link across companies. */
export function referenceInCompany(
  table: { companyId: AnyPgColumn },
  column: AnyPgColumn,
  target: CompanyScopedColumns,
) {
  return foreignKey({
    columns: [table.companyId, column],
    foreignColumns: [target.companyId, target.id],
  });
}

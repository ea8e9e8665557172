import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { runInTransaction } from '../../db/client.js';
import { readTable } from '../../spreadsheets/read-table.js';
import { writeWorkbook } from '../../spreadsheets/write-workbook.js';
import { requireRole } from '../auth/actor.js';
import { getOrganization } from '../organization/organization.js';
import { getReferencedUnit } from '../organization/unit-queries.js';
import { roleLabels } from '../users/roles.js';
import { users } from '../users/tables.js';
import { IMPORT_HEADERS, importColumns } from './import-columns.js';
import { planImport } from './import-rows.js';
import { invitePeople } from './invite-people.js';
import type { ImportQuery, ImportResult } from './schemas.js';

async function listExistingEmails({ db, actor }: ActorContext): Promise<Set<string>> {
  const rows = await db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.companyId, actor.companyId));
  return new Set(rows.map(({ email }) => email));
}

/** Invites every valid new row in one transaction. `readFile` runs only once the actor is authorized. */
export async function importInvites(
  context: ActorContext,
  { dryRun, defaultRole = 'staff', defaultStoreId }: ImportQuery,
  readFile: () => Promise<Buffer>,
): Promise<ImportResult> {
  const { actor, dependencies } = context;
  requireRole(actor, 'admin');
  const plan = planImport(await readTable(await readFile(), importColumns), {
    organization: await getOrganization(context),
    existingEmails: await listExistingEmails(context),
    defaultRole,
    defaultStore: defaultStoreId
      ? await getReferencedUnit(context, 'store', defaultStoreId)
      : undefined,
  });
  if (dryRun) return { importId: null, rows: plan.map(({ row }) => row) };

  const source = { companyId: actor.companyId, invitedById: actor.id, importId: randomUUID() };
  const invitees = plan.flatMap(({ invitee }) => invitee ?? []);
  const newInvites = await runInTransaction(dependencies.database, (db) =>
    invitePeople({ ...context, db }, source, invitees),
  );
  // A planned row without an invite was added by a concurrent request.
  const invitedEmails = new Set(newInvites.map(({ email }) => email));
  return {
    importId: source.importId,
    rows: plan.map(({ row, invitee }) =>
      invitee ? { ...row, status: invitedEmails.has(row.email) ? 'invited' : 'existing' } : row,
    ),
  };
}

/** An empty sheet to fill in, and a second one with the values that each column accepts. */
export async function buildImportTemplate(context: ActorContext): Promise<Buffer> {
  requireRole(context.actor, 'admin');
  const { stores, grades, courses } = await getOrganization(context);
  const unitNames = [stores, grades, courses].map((units) =>
    units.filter((unit) => !unit.isArchived).map((unit) => unit.name),
  );
  const choices = [Object.values(roleLabels), ...unitNames];
  const rowCount = Math.max(...choices.map((names) => names.length));
  const { email, displayName, role, store, grade, course } = IMPORT_HEADERS;
  const choiceColumns = [role, store, grade, course].map((header) => ({ header }));
  return writeWorkbook([
    {
      name: 'People',
      columns: [{ header: email, width: 34 }, { header: displayName, width: 28 }, ...choiceColumns],
      rows: [],
    },
    {
      name: 'Choices',
      columns: choiceColumns,
      rows: Array.from({ length: rowCount }, (_, index) => choices.map((names) => names[index])),
    },
  ]);
}

import type { ActorContext } from '../../context.js';
import { writeWorkbook } from '../../spreadsheets/write-workbook.js';
import { requireRole } from '../auth/actor.js';
import { IMPORT_HEADERS } from '../invites/import-columns.js';
import type { UnitKind } from '../organization/unit-kinds.js';
import { listUnits } from '../organization/unit-queries.js';
import type { UserFilter } from './schemas.js';
import { selectUsers } from './search.js';

const roleLabels = { staff: 'Staff', manager: 'Manager', admin: 'Administrator' };
const statusLabels = { active: 'Active', invited: 'Invited', disabled: 'Disabled' };

async function loadUnitNames(context: ActorContext, kind: UnitKind) {
  const units = await listUnits(context, kind);
  return new Map<string | null, string>(units.map(({ id, name }) => [id, name]));
}

/** Writes the users that match `filter` as a workbook that the invite import reads. */
export async function exportUsers(context: ActorContext, filter: UserFilter): Promise<Buffer> {
  requireRole(context.actor, 'admin');
  const users = await selectUsers(context, filter);
  const storeNames = await loadUnitNames(context, 'store');
  const gradeNames = await loadUnitNames(context, 'grade');
  const courseNames = await loadUnitNames(context, 'course');
  return writeWorkbook([
    {
      name: 'People',
      columns: [
        { header: IMPORT_HEADERS.email, width: 36 },
        { header: IMPORT_HEADERS.displayName, width: 28 },
        { header: IMPORT_HEADERS.role },
        { header: IMPORT_HEADERS.store },
        { header: IMPORT_HEADERS.grade },
        { header: IMPORT_HEADERS.course },
        { header: IMPORT_HEADERS.status },
      ],
      rows: users.map((user) => [
        user.email,
        user.displayName,
        roleLabels[user.role],
        storeNames.get(user.storeId),
        gradeNames.get(user.gradeId),
        courseNames.get(user.courseId),
        statusLabels[user.status],
      ]),
    },
  ]);
}

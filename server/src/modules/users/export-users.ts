import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../context.js';
import { writeWorkbook } from '../../spreadsheets/write-workbook.js';
import { requireRole } from '../auth/actor.js';
import { IMPORT_HEADERS } from '../invites/import-columns.js';
import { courses, grades, stores } from '../organization/tables.js';
import { roleLabels } from './roles.js';
import type { UserFilter } from './schemas.js';
import { matchUserFilter } from './search.js';
import { users } from './tables.js';

const statusLabels = { active: 'Active', invited: 'Invited', disabled: 'Disabled' };

const columns = [
  { header: IMPORT_HEADERS.email, width: 36 },
  { header: IMPORT_HEADERS.displayName, width: 28 },
  { header: IMPORT_HEADERS.role },
  { header: IMPORT_HEADERS.store },
  { header: IMPORT_HEADERS.grade },
  { header: IMPORT_HEADERS.course },
  { header: IMPORT_HEADERS.status },
];

/** Writes the users that match `filter` as a workbook that the invite import reads. */
export async function exportUsers(context: ActorContext, filter: UserFilter): Promise<Buffer> {
  requireRole(context.actor, 'admin');
  const { email, displayName, role, status } = users;
  const matches = await context.db
    .select({
      email,
      displayName,
      role,
      status,
      store: stores.name,
      grade: grades.name,
      course: courses.name,
    })
    .from(users)
    .leftJoin(stores, eq(stores.id, users.storeId))
    .leftJoin(grades, eq(grades.id, users.gradeId))
    .leftJoin(courses, eq(courses.id, users.courseId))
    .where(matchUserFilter(context, filter))
    .orderBy(users.searchText);
  const rows = matches.map((user) => [
    user.email,
    user.displayName,
    roleLabels[user.role],
    user.store,
    user.grade,
    user.course,
    statusLabels[user.status],
  ]);
  return writeWorkbook([{ name: 'People', columns, rows }]);
}

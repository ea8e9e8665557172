import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getLocalDate } from '../../dates.js';
import { getOnlyRow } from '../../db/queries.js';
import { companies, courses, grades, stores } from '../organization/tables.js';
import { users } from './tables.js';

/** A user's store, grade and course as they are stored now, with the current date at that store. */
export async function getPlacement({ db, now }: Context, userId: string) {
  const { companyTimeZone, ...units } = getOnlyRow(
    await db
      .select({
        companyTimeZone: companies.timeZone,
        store: { id: stores.id, name: stores.name, timeZone: stores.timeZone },
        grade: { id: grades.id, name: grades.name, order: grades.order },
        course: { id: courses.id, name: courses.name },
      })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .leftJoin(stores, eq(stores.id, users.storeId))
      .leftJoin(grades, eq(grades.id, users.gradeId))
      .leftJoin(courses, eq(courses.id, users.courseId))
      .where(eq(users.id, userId)),
  );
  const timeZone = units.store?.timeZone ?? companyTimeZone;
  return { ...units, timeZone, today: getLocalDate(now, timeZone) };
}

export type Placement = Awaited<ReturnType<typeof getPlacement>>;

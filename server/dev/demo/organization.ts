import type { Context } from '../../src/context.js';
import { DAY_MS, getLocalDate } from '../../src/dates.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import {
  courses,
  grades,
  stores,
  type Company,
  type Course,
  type Grade,
  type Store,
} from '../../src/modules/organization/tables.js';
import { users, type User } from '../../src/modules/users/tables.js';
import { insertCompany } from '../factories/organization.js';
import { DEMO_PASSWORD } from './logins.js';
import { demoCourseNames, demoGradeNames, demoPeople, demoStoreNames } from './people.js';

export interface DemoCompany {
  company: Company;
  emailDomain: string;
  /** Today's date in the company's zone. All demo dates are relative to it. */
  today: string;
  stores: Store[];
  grades: Grade[];
  courses: Course[];
  users: User[];
  /** Looks a person up by the local part of their address, such as `mina`. */
  getUser(localPart: string): User;
}

export async function seedOrganization(
  { db, now }: Context,
  emailDomain: string,
): Promise<DemoCompany> {
  const getPastInstant = (dayCount: number) => new Date(now.getTime() - dayCount * DAY_MS);
  const company = await insertCompany(db, {
    name: 'Harbor Table',
    createdAt: getPastInstant(1500),
  });
  const buildUnits = (names: readonly string[]) =>
    names.map((name, index) => ({
      companyId: company.id,
      name,
      order: index + 1,
      timeZone: company.timeZone,
    }));

  const storeRows = await db.insert(stores).values(buildUnits(demoStoreNames)).returning();
  const gradeRows = await db.insert(grades).values(buildUnits(demoGradeNames)).returning();
  const courseRows = await db.insert(courses).values(buildUnits(demoCourseNames)).returning();

  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const tenureDaysByGrade = { Trainee: 130, Staff: 420, Senior: 900, Manager: 1300 };
  const userRows = await db
    .insert(users)
    .values(
      demoPeople.map(([localPart, displayName, role, storeName, gradeName, courseName], index) => {
        const joinedAt = getPastInstant(
          gradeName ? tenureDaysByGrade[gradeName] + index * 2 : 1500,
        );
        return {
          companyId: company.id,
          email: `${localPart}@${emailDomain}`,
          displayName,
          role,
          status: 'active' as const,
          storeId: storeRows.find((store) => store.name === storeName)?.id,
          gradeId: gradeRows.find((grade) => grade.name === gradeName)?.id,
          courseId: courseRows.find((course) => course.name === courseName)?.id,
          passwordHash,
          joinedAt,
          createdAt: joinedAt,
        };
      }),
    )
    .returning();

  return {
    company,
    emailDomain,
    today: getLocalDate(now, company.timeZone),
    stores: storeRows,
    grades: gradeRows,
    courses: courseRows,
    users: userRows,
    getUser(localPart) {
      const user = userRows.find(({ email }) => email === `${localPart}@${emailDomain}`);
      if (!user) throw new Error(`Unknown demo user, received localPart=${localPart}`);
      return user;
    },
  };
}

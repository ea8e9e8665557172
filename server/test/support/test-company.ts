import {
  insertCompany,
  insertCourse,
  insertGrade,
  insertStore,
  insertUser,
} from '../../dev/factories/organization.js';
import { createContext } from '../../src/context.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import type { companies } from '../../src/modules/organization/tables.js';
import type { users } from '../../src/modules/users/tables.js';
import { createApiClient } from './api-client.js';
import type { TestServer } from './test-server.js';

/** Creates a company with one store, grade and course, and a signed-in user of each role. */
export async function createTestCompany(
  server: TestServer,
  values: Partial<typeof companies.$inferInsert> = {},
) {
  const { db } = server;
  const company = await insertCompany(db, values);
  const store = await insertStore(db, company);
  const grade = await insertGrade(db, company);
  const course = await insertCourse(db, company);

  /** Adds a signed-in user: by default staff of the company's store, grade and course. */
  async function addUser(userValues: Partial<typeof users.$inferInsert> = {}) {
    const user = await insertUser(db, company, {
      storeId: store.id,
      gradeId: grade.id,
      courseId: course.id,
      ...userValues,
    });
    const token = await createSession(createContext(server.dependencies), user);
    return { ...user, api: createApiClient(server.url, token) };
  }

  return {
    server,
    db,
    company,
    store,
    grade,
    course,
    addUser,
    admin: await addUser({ role: 'admin', storeId: null, gradeId: null, courseId: null }),
    manager: await addUser({ role: 'manager' }),
    staff: await addUser(),
  };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
export type TestUser = TestCompany['staff'];

import { expect, it } from 'vitest';
import { insertCourse, insertGrade, insertStore } from '../../dev/factories/organization.js';
import { insertQualification } from '../../dev/factories/user-records.js';
import { buildFileForm } from '../support/api-client.js';
import { createTestCompany, type TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function importWorkbook(admin: TestUser, workbook: Buffer): Promise<any[]> {
  const { body } = await admin.api.post(
    '/invites/import?dryRun=true',
    buildFileForm(workbook, 'people.xlsx'),
  );
  return body.rows;
}

it('imports unchanged into the same company and invites nobody', async () => {
  const { admin, addUser } = await createTestCompany(server);
  await addUser({ status: 'invited' });
  await addUser({ status: 'disabled' });
  const { body: workbook } = await admin.api.get('/users/export');

  const rows = await importWorkbook(admin, workbook);

  expect(rows).toHaveLength(5);
  expect(rows.filter(({ status }) => !['existing', 'former'].includes(status))).toEqual([]);
});

it.each(['髙橋 花子', '=SUM(A1)'])(
  'gives another company the same person for displayName=%s',
  async (displayName) => {
    const { admin, addUser, store, grade, course, db } = await createTestCompany(server);
    const { email } = await addUser({ displayName, role: 'manager' });
    const target = await createTestCompany(server);
    await insertStore(db, target.company, { name: store.name });
    await insertGrade(db, target.company, { name: grade.name });
    await insertCourse(db, target.company, { name: course.name });
    const { body: workbook } = await admin.api.get(`/users/export?search=${email}`);

    const rows = await importWorkbook(target.admin, workbook);

    expect(rows).toMatchObject([
      {
        email,
        displayName,
        role: 'manager',
        storeName: store.name,
        gradeName: grade.name,
        courseName: course.name,
        status: 'ready',
      },
    ]);
  },
);

it("applies the list's filters", async () => {
  const { admin, staff, db } = await createTestCompany(server);
  await insertQualification(db, staff, { expires: '2027-03-20' });

  const { body: workbook } = await admin.api.get('/users/export?expiring=true');

  expect(await importWorkbook(admin, workbook)).toMatchObject([{ email: staff.email }]);
});

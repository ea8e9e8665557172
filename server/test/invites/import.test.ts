import readXlsxFile from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { insertCourse, insertGrade, insertStore } from '../../dev/factories/organization.js';
import { MAX_TABLE_BYTES } from '../../src/spreadsheets/table.js';
import { writeWorkbook } from '../../src/spreadsheets/write-workbook.js';
import { inviteStaff } from '../support/access.js';
import { buildFileForm } from '../support/api-client.js';
import { countQueries } from '../support/count-queries.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function createCompanyWithStores() {
  const testCompany = await createTestCompany(server);
  await insertStore(server.db, testCompany.company, { name: 'Old Town' });
  await insertStore(server.db, testCompany.company, {
    name: 'Pier',
    archivedAt: server.clock.now(),
  });
  return testCompany;
}

function importFile({ admin }: TestCompany, content: string | Uint8Array, query = '') {
  return admin.api.post(`/invites/import?${query}`, buildFileForm(content, 'people'));
}

async function listInvites({ admin }: TestCompany, query = '') {
  return (await admin.api.get(`/invites?${query}`)).body.items;
}

const csv =
  'E-mail,Name,Role,Store\na@example.com,髙橋 花子,Manager,Old Town\nb@example.com,Zoë Dubois,Staff,Old Town';

it.each([
  ['the template’s headers', csv],
  [
    'other headers, semicolons and loose spelling',
    '\uFEFFStaff list\r\n\r\nBranch;Full name;Phone;work_email;ROLE\r\n old  town ;髙橋 花子;1;A@Example.com;store manager\r\nOLD TOWN;Zoë Dubois;2;b@example.com;',
  ],
  [
    'first and last names',
    'Last name\tFirst name\tEmail address\tRole\tStore\n花子\t髙橋\ta@example.com\tmanager\tOld Town\nDubois\tZoë\tb@example.com\tstaff\tOld Town',
  ],
  [
    'a name beside a surname',
    'Name,Surname,Email,Role,Store\n髙橋 花子,,a@example.com,manager,Old Town\nZoë,Dubois,b@example.com,staff,Old Town',
  ],
  [
    'a workbook',
    await writeWorkbook([
      {
        name: 'People',
        columns: ['E-mail', 'Name', 'Role', 'Store'].map((header) => ({ header })),
        rows: csv
          .split('\n')
          .slice(1)
          .map((line) => line.split(',')),
      },
    ]),
  ],
])('invites the same people from %s', async (_, content) => {
  const testCompany = await createCompanyWithStores();

  await importFile(testCompany, content);

  expect(await listInvites(testCompany)).toMatchObject([
    { email: 'a@example.com', displayName: '髙橋 花子', role: 'manager', storeName: 'Old Town' },
    { email: 'b@example.com', displayName: 'Zoë Dubois', role: 'staff', storeName: 'Old Town' },
  ]);
});

it('matches grades and courses by name', async () => {
  const testCompany = await createCompanyWithStores();
  const { grade, course } = testCompany;

  await importFile(
    testCompany,
    `Email,Store,Grade,Course\na@example.com,Old Town,${grade.name.toUpperCase()},${course.name}`,
  );

  expect(await listInvites(testCompany)).toMatchObject([
    { gradeName: grade.name, courseName: course.name },
  ]);
});

it('tells apart two stores whose names differ only in character width', async () => {
  const testCompany = await createTestCompany(server);
  for (const name of ['渋谷1号店', '渋谷１号店']) {
    await insertStore(server.db, testCompany.company, { name });
  }

  await importFile(testCompany, 'Email,Store\na@example.com,渋谷1号店\nb@example.com,渋谷１号店');

  expect(await listInvites(testCompany)).toMatchObject([
    { storeName: '渋谷1号店' },
    { storeName: '渋谷１号店' },
  ]);
});

it('creates nothing in a dry run', async () => {
  const testCompany = await createCompanyWithStores();

  const { body } = await importFile(testCompany, csv, 'dryRun=true');

  expect(body.rows).toMatchObject([
    { rowNumber: 2, status: 'ready' },
    { rowNumber: 3, status: 'ready' },
  ]);
  expect(await listInvites(testCompany)).toEqual([]);
});

it('applies the defaults to empty cells only, and no store to an admin', async () => {
  const testCompany = await createCompanyWithStores();
  const content =
    'Email,Role,Store\na@example.com,,\nb@example.com,Staff,Old Town\nc@example.com,Admin,';

  await importFile(
    testCompany,
    content,
    `defaultRole=manager&defaultStoreId=${testCompany.store.id}`,
  );

  expect(await listInvites(testCompany)).toMatchObject([
    { role: 'manager', storeName: testCompany.store.name },
    { role: 'staff', storeName: 'Old Town' },
    { role: 'admin', storeName: null },
  ]);
});

it.each([
  [',Ann,Staff,Old Town,', 'import_email_missing'],
  ['ann@example,Ann,Staff,Old Town,', 'import_email_invalid'],
  [`ann@example.com,${'n'.repeat(101)},Staff,Old Town,`, 'import_name_invalid'],
  ['ann@example.com,Ann,Chef,Old Town,', 'import_role_unknown'],
  ['ann@example.com,Ann,Staff,,', 'import_store_missing'],
  ['ann@example.com,Ann,Staff,Uptown,', 'import_store_unknown'],
  ['ann@example.com,Ann,Staff,Pier,', 'import_unit_archived'],
  ['ann@example.com,Ann,Staff,Old Town,Wizard', 'import_grade_unknown'],
])('reports the row %s as %s and invites the others', async (line, code) => {
  const content = `Email,Name,Role,Store,Grade\n${line}\nb@example.com,Ben,Staff,Old Town,`;

  const { body } = await importFile(await createCompanyWithStores(), content);

  expect(body.rows).toMatchObject([
    { rowNumber: 2, status: 'invalid', errors: [{ code }] },
    { status: 'invited' },
  ]);
});

it('skips a repeated address and a leaver', async () => {
  const content =
    'Email,Role,Status\na@example.com,Admin,\nA@example.com,Admin,\nb@example.com,Admin,Inactive';

  const { body } = await importFile(await createCompanyWithStores(), content);

  expect(body.rows.map(({ status }: any) => status)).toEqual(['invited', 'duplicate', 'former']);
});

it('duplicates nobody when imported again', async () => {
  const testCompany = await createCompanyWithStores();
  await importFile(testCompany, csv);

  const { body } = await importFile(testCompany, csv);

  expect(body.rows.map(({ status }: any) => status)).toEqual(['existing', 'existing']);
});

it('imports an export of the people list unchanged', async () => {
  const source = await createCompanyWithStores();
  const person = { email: 'a@example.com', displayName: '=Zoë 髙橋', role: 'manager' } as const;
  await source.addUser(person);
  await source.addUser({ status: 'disabled', email: 'leaver@example.com' });
  const target = await createTestCompany(server);
  await insertStore(server.db, target.company, { name: source.store.name });
  await insertGrade(server.db, target.company, { name: source.grade.name });
  await insertCourse(server.db, target.company, { name: source.course.name });

  await importFile(target, (await source.admin.api.get('/users/export')).body);

  const invites = await listInvites(target);
  expect(invites.map(({ email }: any) => email).sort()).toEqual(
    [person, source.admin, source.manager, source.staff].map(({ email }) => email).sort(),
  );
  expect(invites).toContainEqual(
    expect.objectContaining({
      ...person,
      storeName: source.store.name,
      gradeName: source.grade.name,
      courseName: source.course.name,
    }),
  );
});

it('invites each person once when two imports run at the same time', async () => {
  const testCompany = await createCompanyWithStores();

  const responses = await Promise.all([importFile(testCompany, csv), importFile(testCompany, csv)]);

  const statuses = responses.flatMap(({ body }) => body.rows.map(({ status }: any) => status));
  expect(statuses.sort()).toEqual(['existing', 'existing', 'invited', 'invited']);
});

it('counts the mails of one import as they go out', async () => {
  const testCompany = await createCompanyWithStores();
  await inviteStaff(testCompany);
  const { importId } = (await importFile(testCompany, csv)).body;

  await server.runJobs();

  const { body } = await testCompany.admin.api.get(`/invites?importId=${importId}`);
  expect(body.counts).toMatchObject({ sending: 0, sent: 2 });
});

it('sends as many queries for 300 rows as for 3', async () => {
  const countImportQueries = async (rowCount: number) => {
    const testCompany = await createCompanyWithStores();
    const lines = Array.from({ length: rowCount }, (_, index) => `p${index}@example.com,Old Town`);
    return countQueries(() => importFile(testCompany, ['Email,Store', ...lines].join('\n')));
  };

  expect(await countImportQueries(300)).toBe(await countImportQueries(3));
});

it('lists the usable stores in the template', async () => {
  const { admin, store } = await createCompanyWithStores();

  const [, choices] = await readXlsxFile((await admin.api.get('/invites/import-template')).body);

  expect(choices?.data.map((row) => row[1])).toEqual(['Store', 'Old Town', store.name, null]);
});

it('refuses a file over 10 MB with 413', async () => {
  const response = await importFile(
    await createCompanyWithStores(),
    Buffer.alloc(MAX_TABLE_BYTES + 1, 'a'),
  );

  expect(response).toMatchObject({ status: 413, body: { code: 'upload_too_large' } });
});

it.each([
  ['JSON', { file: 'a' }],
  ['a form without a file', new FormData()],
])('refuses %s with 4xx', async (_, body) => {
  const { admin } = await createTestCompany(server);

  expect([415, 422]).toContain((await admin.api.post('/invites/import', body)).status);
});

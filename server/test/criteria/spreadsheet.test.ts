import { expect, it } from 'vitest';
import { buildFileForm } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';
import { buildPublishBody, createCompanyWithoutSet, createCompanyWithSet } from './support.js';

const server = await startTestServer();

type Company = Awaited<ReturnType<typeof createCompanyWithoutSet>>;

function importFile({ admin }: Company, content: string | Uint8Array, query = '') {
  return admin.api.post(`/criteria/import${query}`, buildFileForm(content, 'criteria'));
}

/** Each entry of `rows` is `title;weight`, in the company's only set. */
function buildCsv({ grade, course }: Company, rows: string[]): string {
  return [
    'Grade;Course;Title;Weight',
    ...rows.map((row) => `${grade.name};${course.name};${row}`),
  ].join('\n');
}

it('publishes the sets of a file', async () => {
  const company = await createCompanyWithoutSet(server);

  await importFile(company, buildCsv(company, ['Speed;70', '髙橋;30']));

  expect((await company.admin.api.get(company.path)).body).toMatchObject({
    version: 1,
    criteria: [
      { title: 'Speed', weight: 70 },
      { title: '髙橋', weight: 30 },
    ],
  });
});

it('changes nothing in a preview', async () => {
  const company = await createCompanyWithSet(server);

  const { body } = await importFile(company, buildCsv(company, ['Speed;100']), '?dryRun=true');

  expect(body.sets).toMatchObject([{ status: 'changed' }]);
  expect((await company.admin.api.get(company.path)).body.version).toBe(1);
});

it.each([
  [
    ['71%', '29 %'],
    [71, 29],
  ],
  [
    ['71.0', '29,00'],
    [71, 29],
  ],
  [
    ['0.71', '0.29'],
    [71, 29],
  ],
  [
    ['99', '1'],
    [99, 1],
  ],
  [['1'], [100]],
])('reads the weights %j as %j', async (texts, expectedWeights) => {
  const company = await createCompanyWithoutSet(server);
  const rows = texts.map((text, index) => `Criterion ${index};${text}`);

  const { body } = await importFile(company, buildCsv(company, rows));

  expect(body.sets[0].criteria.map(({ weight }: any) => weight)).toEqual(expectedWeights);
});

it('names each bad row and its cause', async () => {
  const company = await createCompanyWithoutSet(server);
  const rows = ['Speed;33.5', ';10', 'speed;10', `${'x'.repeat(101)};10`, 'Care;', 'Calm;-5'];
  const csv = `${buildCsv(company, rows)}\nChef;${company.course.name};Taste;100`;

  const { body } = await importFile(company, csv, '?dryRun=true');

  expect(body.errors).toEqual([
    { rowNumber: 2, column: 'Weight', code: 'weight_invalid', value: '33.5' },
    { rowNumber: 3, column: 'Title', code: 'cell_empty', value: '' },
    { rowNumber: 4, column: 'Title', code: 'title_duplicate', value: 'speed' },
    { rowNumber: 5, column: 'Title', code: 'cell_too_long', value: '100' },
    { rowNumber: 6, column: 'Weight', code: 'cell_empty', value: '' },
    { rowNumber: 7, column: 'Weight', code: 'weight_invalid', value: '-5' },
    { rowNumber: 8, column: 'Grade', code: 'unit_unknown', value: 'Chef' },
  ]);
});

it('reports a wrong total at the first row of its set', async () => {
  const company = await createCompanyWithoutSet(server);

  const { body } = await importFile(company, buildCsv(company, ['Speed;60', 'Care;30']));

  expect(body.details.errors).toMatchObject([{ rowNumber: 2, code: 'total_invalid', value: '90' }]);
});

it('publishes no valid set of a file that has a bad row', async () => {
  const company = await createCompanyWithoutSet(server);

  const response = await importFile(
    company,
    `${buildCsv(company, ['Speed;100'])}\nChef;Bar;Taste;100`,
  );

  expect(response.status).toBe(422);
  expect((await company.admin.api.get(company.path)).body.version).toBe(0);
});

it('publishes once when a file is imported twice', async () => {
  const company = await createCompanyWithoutSet(server);
  const csv = buildCsv(company, ['Speed;100']);
  await importFile(company, csv);

  await importFile(company, csv);

  expect((await company.admin.api.get(company.path)).body.version).toBe(1);
});

it('keeps the ids of criteria whose titles are unchanged', async () => {
  const company = await createCompanyWithSet(server);

  await importFile(company, buildCsv(company, ['Criterion 1;10', 'Criterion 2;90']));

  const { body } = await company.admin.api.get(company.path);
  expect(body.criteria).toMatchObject(company.published.criteria.map(({ id }) => ({ id })));
});

it('keeps the published descriptions when the file has no such columns', async () => {
  const company = await createCompanyWithoutSet(server);
  const texts = { description: 'Keeps up', levelDescriptions: ['a', 'b', 'c', 'd', 'e'] };
  await company.admin.api.put(company.path, {
    expectedVersion: 0,
    criteria: [{ title: 'Speed', weight: 100, ...texts }],
  });

  const { body } = await importFile(company, buildCsv(company, ['Speed;60', 'Care;40']));

  expect(body.sets[0].criteria[0]).toMatchObject({ weight: 60, ...texts });
});

it('gives 409 when a set was published after the preview', async () => {
  const company = await createCompanyWithSet(server);
  const csv = buildCsv(company, ['Speed;100']);
  const { fingerprint } = (await importFile(company, csv, '?dryRun=true')).body;
  await company.admin.api.put(company.path, buildPublishBody(1));

  const response = await importFile(company, csv, `?expectedFingerprint=${fingerprint}`);

  expect(response.status).toBe(409);
});

it('imports an export of the template unchanged', async () => {
  const company = await createCompanyWithoutSet(server);
  await company.admin.api.post('/criteria/template/apply');
  const workbook = (await company.admin.api.get('/criteria/export')).body;

  const { body } = await importFile(company, workbook);

  expect(body.sets).toMatchObject(Array(8).fill({ status: 'unchanged' }));
});

it.each(['=1+1', '-5', '007', 'Zoe\u0308', 'One\r\nTwo', '<b>"A" & ‘B’</b>', '髙橋 🍣'])(
  'imports an export of the text %j unchanged',
  async (text) => {
    const company = await createCompanyWithoutSet(server);
    const criteria = [
      { title: text, description: text, weight: 100, levelDescriptions: ['', text, '', '', ''] },
    ];
    await company.admin.api.put(company.path, { expectedVersion: 0, criteria });
    const workbook = (await company.admin.api.get('/criteria/export')).body;

    const { body } = await importFile(company, workbook);

    expect(body.sets).toMatchObject([{ status: 'unchanged' }]);
  },
);

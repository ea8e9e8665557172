import readXlsxFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { addDays, DAY_MS, getWeekday, HOUR_MS } from '../../src/dates.js';
import type { Day } from '../../src/modules/hygiene/schemas.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { createCompanyWithTemplate, saveTemplate, submitCheck, TODAY } from './arrange.js';

const server = await startTestServer();
const TOMORROW = addDays(TODAY, 1);

function closeWeekday(testCompany: TestCompany, date: string) {
  return saveTemplate(testCompany, {}, { closedWeekdays: [getWeekday(date)] });
}

function markDay({ manager, store }: TestCompany, date: string, isMarkedClosed = true) {
  return manager.api.put(`/stores/${store.id}/hygiene-days/${date}`, { isMarkedClosed });
}

async function getDay({ manager, store }: TestCompany, date: string): Promise<Day> {
  const { body } = await manager.api.get(`/stores/${store.id}/hygiene-history?month=2027-03`);
  return body.days.find((day: Day) => day.date === date);
}

describe('closed weekdays', () => {
  it('are not missed', async () => {
    const testCompany = await createTestCompany(server);
    await closeWeekday(testCompany, TOMORROW);

    server.clock.advance(2 * DAY_MS);

    expect(await getDay(testCompany, TOMORROW)).toMatchObject({
      status: 'closed',
      closure: 'weekday',
    });
  });

  it('leave an earlier missed day as it was when they are added', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    server.clock.advance(2 * DAY_MS);

    await closeWeekday(testCompany, TOMORROW);

    expect((await getDay(testCompany, TOMORROW)).status).toBe('missed');
    expect((await getDay(testCompany, addDays(TOMORROW, 7))).status).toBe('closed');
  });

  it('leave an earlier closed day as it was when they are removed', async () => {
    const testCompany = await createTestCompany(server);
    await closeWeekday(testCompany, TOMORROW);
    server.clock.advance(2 * DAY_MS);

    await saveTemplate(testCompany, {}, { closedWeekdays: [] });

    expect((await getDay(testCompany, TOMORROW)).status).toBe('closed');
    expect((await getDay(testCompany, addDays(TOMORROW, 7))).status).toBe('none');
  });

  it.each([
    [18, true],
    [19, false],
  ])(
    'follow the cutoff: hourCount=%i after 10:00 gives isClosed=%s',
    async (hourCount, isClosed) => {
      const testCompany = await createTestCompany(server);
      await closeWeekday(testCompany, TODAY);

      server.clock.advance(hourCount * HOUR_MS);

      const { body } = await testCompany.manager.api.get('/hygiene-statuses');
      expect(body.items).toMatchObject([{ isClosed }]);
    },
  );

  it('are kept by a save that omits them', async () => {
    const testCompany = await createTestCompany(server);
    await saveTemplate(testCompany, {}, { closedWeekdays: [1] });

    expect((await saveTemplate(testCompany)).body.closedWeekdays).toEqual([1]);
  });

  it.each([[[2]], [undefined]])(
    'of a copy’s target stay closedWeekdays=%j',
    async (closedWeekdays) => {
      const testCompany = await createTestCompany(server);
      const { admin, store, company } = testCompany;
      const target = await insertStore(server.db, company);
      await saveTemplate(testCompany, {}, { closedWeekdays: [1] });
      if (closedWeekdays)
        await saveTemplate({ ...testCompany, store: target }, {}, { closedWeekdays });

      await admin.api.post(`/stores/${store.id}/hygiene-template/copy`, { storeIds: [target.id] });

      const { body } = await admin.api.get(`/stores/${target.id}/hygiene-template`);
      expect(body.closedWeekdays).toEqual(closedWeekdays ?? []);
    },
  );
});

describe.each([
  ['missed', 1],
  ['open', 2],
  ['none', 3],
])('a day with status=%s', (status, dayOffset) => {
  const date = addDays(TODAY, dayOffset);

  async function createCompanyWithMarkedDay() {
    const testCompany = await createCompanyWithTemplate(server);
    server.clock.advance(2 * DAY_MS);
    await markDay(testCompany, date);
    return testCompany;
  }

  it('can be marked as closed', async () => {
    const testCompany = await createCompanyWithMarkedDay();

    expect(await getDay(testCompany, date)).toMatchObject({ status: 'closed', closure: 'marked' });
  });

  it('gets that status back when the mark is removed', async () => {
    const testCompany = await createCompanyWithMarkedDay();

    await markDay(testCompany, date, false);

    expect(await getDay(testCompany, date)).toMatchObject({ status, closure: null });
  });
});

describe('marking', () => {
  it('is refused for a day with a check', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    await submitCheck(testCompany.staff);

    expect(await markDay(testCompany, TODAY)).toMatchObject({
      status: 409,
      body: { code: 'hygiene_day_has_check' },
    });
  });

  it('can be repeated', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    await markDay(testCompany, TODAY);

    expect((await markDay(testCompany, TODAY)).status).toBe(204);
  });

  it('is refused for another store', async () => {
    const testCompany = await createTestCompany(server);
    const store = await insertStore(server.db, testCompany.company);

    expect((await markDay({ ...testCompany, store }, TODAY)).status).toBe(404);
  });

  it('leaves the company’s other stores open', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    const store = await insertStore(server.db, testCompany.company);

    await markDay({ ...testCompany, manager: testCompany.admin, store }, TODAY);

    expect((await getDay(testCompany, TODAY)).status).toBe('open');
  });
});

describe.each([
  ['its weekday', closeWeekday],
  ['a mark', markDay],
])('a day closed by %s', (_, closeDay) => {
  async function createClosedCompany() {
    const testCompany = await createCompanyWithTemplate(server);
    await closeDay(testCompany, TODAY);
    return testCompany;
  }

  it('makes no Home task', async () => {
    const { staff } = await createClosedCompany();

    expect((await staff.api.get('/home')).body.tasks).toEqual([]);
  });

  it('is left out of Home’s figures', async () => {
    const { admin } = await createClosedCompany();

    const { body } = await admin.api.get('/home');

    expect(body.overview.hygiene).toMatchObject({ storeCount: 0, submittedCount: 0 });
  });

  it('is reported with the checklist', async () => {
    const { staff, store } = await createClosedCompany();

    expect((await staff.api.get(`/stores/${store.id}/hygiene-today`)).body.isClosed).toBe(true);
  });

  it('is exported as closed', async () => {
    const { manager, store } = await createClosedCompany();

    const { body } = await manager.api.get(`/stores/${store.id}/hygiene-export`);

    const [daySheet] = await readXlsxFile(body);
    expect(daySheet?.data[1]?.slice(1, 3)).toEqual([TODAY, 'Closed']);
  });

  it('counts once it has a check', async () => {
    const testCompany = await createClosedCompany();
    const { staff, admin } = testCompany;

    await submitCheck(staff);

    expect(await getDay(testCompany, TODAY)).toMatchObject({ status: 'done', closure: null });
    expect((await admin.api.get('/hygiene-statuses')).body.items).toMatchObject([
      { isSubmitted: true, isClosed: false },
    ]);
    expect((await admin.api.get('/home')).body.overview.hygiene).toMatchObject({
      storeCount: 1,
      submittedCount: 1,
    });
  });
});

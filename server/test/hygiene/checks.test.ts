import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/dates.js';
import { createTestCompany, type TestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import {
  createCompanyWithTemplate,
  ITEM_ID,
  saveTemplate,
  submitCheck,
  submitFlaggedCheck,
  TODAY,
} from './arrange.js';

const server = await startTestServer();

async function getToday({ staff, store }: TestCompany) {
  return (await staff.api.get(`/stores/${store.id}/hygiene-today`)).body;
}

describe('results', () => {
  it.each([
    ['a missing item', {}, 'hygiene_result_required'],
    ['an item without ok', { [ITEM_ID]: {} }, 'hygiene_result_required'],
    ['an NG without a note', { [ITEM_ID]: { ok: false } }, 'hygiene_note_required'],
    ['an NG with a blank note', { [ITEM_ID]: { ok: false, note: ' ' } }, 'hygiene_note_required'],
    ['a reading on a plain item', { [ITEM_ID]: { ok: true, reading: 4 } }, 'validation_failed'],
    ['a foreign item', { [crypto.randomUUID()]: { ok: true } }, 'hygiene_unknown_item'],
  ])('rejects %s', async (_, results, code) => {
    const { staff } = await createCompanyWithTemplate(server);

    const response = await submitCheck(staff, {}, { results });

    expect(response).toMatchObject({ status: 422, body: { code } });
  });

  it.each([
    ['max', 10, 10.0, true],
    ['max', 10, 10.1, false],
    ['max', -15, -18, true],
    ['max', -15, -14, false],
    ['min', 63, 63, true],
    ['min', 63, 62.9, false],
  ] as const)('with %s %d, decides that %d has ok=%s', async (bound, limit, reading, ok) => {
    const { staff } = await createCompanyWithTemplate(server, {
      temperature: { bound, limit, unit: 'C' },
    });

    const { body } = await submitCheck(staff, { ok: !ok, reading, note: 'Probed twice' });

    expect(body.results[ITEM_ID]).toMatchObject({ ok, reading });
  });

  it.each([
    ['OK without a reading', { ok: true }, 422],
    ['a reading past the limit without a note', { ok: true, reading: 6 }, 422],
    ['NG without a reading', { ok: false, note: 'The probe is broken' }, 201],
  ])('answers a temperature item that is %s', async (_, result, status) => {
    const temperature = { bound: 'max', limit: 5, unit: 'C' } as const;
    const { staff } = await createCompanyWithTemplate(server, { temperature });

    expect((await submitCheck(staff, result)).status).toBe(status);
  });

  it('keeps the labels that a check was filled in against', async () => {
    const testCompany = await createCompanyWithTemplate(server, { label: 'Old label' });
    await saveTemplate(testCompany, { label: 'New label' });

    const { body } = await submitCheck(testCompany.staff, { ok: true }, { templateVersion: 1 });

    expect(body.items).toEqual([{ id: ITEM_ID, label: 'Old label' }]);
  });

  it('rejects a check for a store without a template', async () => {
    const { staff } = await createTestCompany(server);

    expect((await submitCheck(staff)).body.code).toBe('hygiene_no_template');
  });

  it('credits a shared tablet check to the typed name, not to the signed-in account', async () => {
    const { manager } = await createCompanyWithTemplate(server);

    const { body } = await submitCheck(
      manager,
      { ok: true },
      { isFromSharedTablet: true, typedName: 'Kei' },
    );

    expect(body.author).toEqual({ name: 'Kei', isSharedTablet: true });
  });
});

describe('the hygiene day', () => {
  it.each([
    ['05:00', '2027-03-11T09:59:00Z', '2027-03-10'],
    ['05:00', '2027-03-11T10:00:00Z', '2027-03-11'],
    ['00:00', '2027-03-11T05:00:00Z', '2027-03-11'],
    // New York's clocks go forward in the night of March 14.
    ['05:00', '2027-03-14T08:59:00Z', '2027-03-13'],
    ['05:00', '2027-03-14T09:00:00Z', '2027-03-14'],
  ])('with cutoff %s at %s is %s', async (cutoffTime, instant, expectedDate) => {
    const testCompany = await createCompanyWithTemplate(server, {}, { cutoffTime });
    server.clock.set(instant);

    expect((await getToday(testCompany)).date).toBe(expectedDate);
  });

  it('marks a check that arrives a day later as late, under its own date', async () => {
    const { staff } = await createCompanyWithTemplate(server);
    server.clock.advance(DAY_MS);

    expect((await submitCheck(staff)).body).toMatchObject({ date: TODAY, isLate: true });
  });

  it('stays open when the previous day’s check arrives late', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    server.clock.advance(DAY_MS);

    await submitCheck(testCompany.staff);

    expect(await getToday(testCompany)).toMatchObject({
      check: null,
      recentChecks: [{ date: TODAY }],
    });
  });

  it('rejects the next date until the cutoff has passed', async () => {
    const { staff } = await createCompanyWithTemplate(server);
    server.clock.set('2027-03-11T09:00:00Z');

    const response = await submitCheck(staff, { ok: true }, { date: '2027-03-11' });

    expect(response).toMatchObject({ status: 422, body: { code: 'hygiene_future_date' } });
  });
});

describe('a second check of a day', () => {
  it('gives 409 and names who submitted', async () => {
    const { staff, manager } = await createCompanyWithTemplate(server);
    const first = await submitCheck(staff);

    const second = await submitCheck(manager);

    expect(second).toMatchObject({
      status: 409,
      body: { details: { checkId: first.body.id, submitterName: staff.displayName } },
    });
  });

  it('loses to the first when both arrive at once', async () => {
    const { staff, manager } = await createCompanyWithTemplate(server);

    const responses = await Promise.all([submitCheck(staff), submitCheck(manager)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('flags an item that the first check found OK, without changing that result', async () => {
    const testCompany = await createCompanyWithTemplate(server);
    const { body: check } = await submitCheck(testCompany.manager);

    await testCompany.staff.api.post(`/hygiene-checks/${check.id}/report`, {
      results: { [ITEM_ID]: { ok: false, note: 'Blocked' } },
    });

    expect((await getToday(testCompany)).check).toMatchObject({
      results: { [ITEM_ID]: { ok: true } },
      flags: [
        { followUps: [{ note: 'Blocked', author: { name: testCompany.staff.displayName } }] },
      ],
    });
  });

  it('adds its note to an existing flag and reopens it', async () => {
    const testCompany = await createTestCompany(server);
    const { check, flag } = await submitFlaggedCheck(testCompany);
    await testCompany.manager.api.post(`/hygiene-flags/${flag.id}/follow-ups`, {
      action: 'resolved',
    });

    await testCompany.staff.api.post(`/hygiene-checks/${check.id}/report`, {
      results: { [ITEM_ID]: { ok: false, note: 'Still none' } },
    });

    expect((await getToday(testCompany)).check.flags).toMatchObject([
      { resolvedAt: null, followUps: [{}, { action: 'resolved' }, { note: 'Still none' }] },
    ]);
  });

  it('cannot report an OK result', async () => {
    const testCompany = await createTestCompany(server);
    const { check } = await submitFlaggedCheck(testCompany);

    const response = await testCompany.staff.api.post(`/hygiene-checks/${check.id}/report`, {
      results: { [ITEM_ID]: { ok: true } },
    });

    expect(response.status).toBe(422);
  });
});

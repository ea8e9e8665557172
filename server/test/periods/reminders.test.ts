import { describe, expect, it } from 'vitest';
import { insertStore } from '../../dev/factories/organization.js';
import { sendDeadlineReminders } from '../../src/modules/periods/jobs.js';
import { startTestServer } from '../support/test-server.js';
import { createPeriodCompany } from './period-company.js';

const server = await startTestServer();

async function runReminderJobAt(...instants: string[]) {
  for (const instant of instants) {
    server.clock.set(instant);
    await server.runScheduledJob(sendDeadlineReminders);
  }
}

describe('manual reminders', () => {
  it('reach everyone who is late and nobody else', async () => {
    const { admin, staff, periodPath, addUser, addEvaluation, listNotificationTitles } =
      await createPeriodCompany(server);
    await addEvaluation(staff);
    await addEvaluation(await addUser(), { stage: 'self' });

    const { body } = await admin.api.post(`${periodPath}/reminders`, {});

    expect(body.recipientCount).toBe(1);
    expect(await listNotificationTitles(staff)).toEqual(['Overdue: set your goals']);
  });

  it('reach an evaluator once for all of their people', async () => {
    const { admin, manager, staff, periodPath, addUser, addEvaluation, listNotificationTitles } =
      await createPeriodCompany(server);
    const first = await addEvaluation(staff, { stage: 'first' });
    const second = await addEvaluation(await addUser(), { stage: 'first' });

    await admin.api.post(`${periodPath}/reminders`, { evaluationIds: [first.id, second.id] });

    expect(await listNotificationTitles(manager)).toEqual(['Reminder: evaluate 2 people']);
  });

  it('show in the list when they were sent', async () => {
    const { manager, staff, periodPath, addEvaluation } = await createPeriodCompany(server);
    const { id } = await addEvaluation(staff);

    await manager.api.post(`${periodPath}/reminders`, { evaluationIds: [id] });

    const { body } = await manager.api.get(`${periodPath}/participants`);
    expect(body.items[0].remindedAt).toBe(server.clock.now().toISOString());
  });

  it("refuse a manager another store's person", async () => {
    const { admin, manager, db, company, periodPath, addUser, addEvaluation } =
      await createPeriodCompany(server);
    const otherStoreUser = await addUser({ storeId: (await insertStore(db, company)).id });
    const { id } = await addEvaluation(otherStoreUser, { evaluatorId: admin.id });

    const response = await manager.api.post(`${periodPath}/reminders`, { evaluationIds: [id] });

    expect(response.status).toBe(422);
  });
});

describe('automatic reminders for a deadline on March 19', () => {
  it('go once before and once after it', async () => {
    const { staff, addEvaluation, listNotificationTitles } = await createPeriodCompany(server);
    await addEvaluation(staff, { stage: 'self' });

    await runReminderJobAt(...[16, 17, 19, 20, 21].map((day) => `2027-03-${day}T15:00:00Z`));

    expect((await listNotificationTitles(staff)).sort()).toEqual([
      'Overdue: finish your self-evaluation',
      'Reminder: finish your self-evaluation',
    ]);
  });

  it.each([
    ['four days before', '2027-03-15T15:00:00Z'],
    ["before 09:00 in the company's zone", '2027-03-16T12:59:00Z'],
  ])('do not go %s', async (_, instant) => {
    const { staff, addEvaluation, listNotificationTitles } = await createPeriodCompany(server);
    await addEvaluation(staff, { stage: 'self' });

    await runReminderJobAt(instant);

    expect(await listNotificationTitles(staff)).toEqual([]);
  });

  it('go again when the deadline is moved', async () => {
    const { admin, staff, periodPath, addEvaluation, listNotificationTitles } =
      await createPeriodCompany(server);
    await addEvaluation(staff, { stage: 'self' });
    await runReminderJobAt('2027-03-16T15:00:00Z');
    await admin.api.patch(periodPath, { selfDeadline: '2027-03-25' });

    await runReminderJobAt('2027-03-22T15:00:00Z');

    expect(await listNotificationTitles(staff)).toHaveLength(2);
  });

  it('skip a cancelled evaluation', async () => {
    const { staff, addEvaluation, listNotificationTitles } = await createPeriodCompany(server);
    await addEvaluation(staff, { stage: 'self', cancelledAt: server.clock.now() });

    await runReminderJobAt('2027-03-20T15:00:00Z');

    expect(await listNotificationTitles(staff)).toEqual([]);
  });
});

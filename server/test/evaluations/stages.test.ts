import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { finalizeEvaluations } from '../../src/modules/evaluations/batch-finalization.js';
import { evaluations } from '../../src/modules/evaluations/tables.js';
import { periods } from '../../src/modules/periods/tables.js';
import { users } from '../../src/modules/users/tables.js';
import type { TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { createEvaluationFixture } from './evaluation-fixture.js';

const server = await startTestServer();

async function listNotificationTitles(user: TestUser): Promise<string[]> {
  const { body } = await user.api.get('/notifications');
  return body.items.map(({ title }: { title: string }) => title);
}

describe('submit', () => {
  it.each([
    ['goals', 'staff', 'self', 'staff', /self-evaluation is open/],
    ['self', 'staff', 'first', 'manager', /ready for your evaluation/],
    ['first', 'manager', 'final', 'admin', /ready to finalize/],
    ['final', 'admin', 'done', 'staff', /result is ready/],
  ] as const)(
    'moves %s by %s to %s and notifies %s',
    async (stage, role, nextStage, nextRole, title) => {
      const fixture = await createEvaluationFixture(server, { stage });

      const { body } = await fixture.evaluation.submit(fixture[role]);

      expect(body.stage).toBe(nextStage);
      expect(await listNotificationTitles(fixture[nextRole])).toContainEqual(
        expect.stringMatching(title),
      );
    },
  );

  it.each([
    ['goals', 'manager'],
    ['goals', 'admin'],
    ['self', 'manager'],
    ['self', 'admin'],
    ['first', 'staff'],
    ['first', 'admin'],
    ['final', 'staff'],
    ['final', 'manager'],
    ['done', 'admin'],
  ] as const)('refuses %s from %s', async (stage, role) => {
    const fixture = await createEvaluationFixture(server, { stage });

    expect((await fixture.evaluation.submit(fixture[role])).status).toBe(403);
  });

  it('refuses an admin who finalizes their own evaluation', async () => {
    const { db, evaluation, staff } = await createEvaluationFixture(server, { stage: 'final' });
    await db.update(users).set({ role: 'admin' }).where(eq(users.id, staff.id));

    expect((await evaluation.submit(staff)).status).toBe(403);
  });

  it('refuses a submit from before a round trip to the same stage', async () => {
    const { evaluation, staff, manager } = await createEvaluationFixture(server, {
      stage: 'first',
    });
    const staleState = await evaluation.getExpectedState();
    await evaluation.sendBack(manager);
    await evaluation.submit(staff);

    const response = await evaluation.submit(manager, staleState);

    expect(response).toMatchObject({ status: 409, body: { code: 'evaluation_stale' } });
  });

  it('commits exactly one of two concurrent submits', async () => {
    const { evaluation, admin, addUser } = await createEvaluationFixture(server, {
      stage: 'final',
    });
    const otherAdmin = await addUser({ role: 'admin' });
    const body = await evaluation.buildSubmitBody();

    const responses = await Promise.all(
      [admin, otherAdmin].map(({ api }) => api.post(`${evaluation.path}/submit`, body)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('repeats the first response when a committed submit is retried', async () => {
    const { evaluation, staff, manager } = await createEvaluationFixture(server, { stage: 'self' });
    const body = await evaluation.buildSubmitBody();
    const sendSubmit = () =>
      staff.api.post(`${evaluation.path}/submit`, body, { 'Idempotency-Key': 'key-1' });
    const firstResponse = await sendSubmit();

    const retry = await sendSubmit();

    expect(retry).toMatchObject({ status: 200, body: firstResponse.body });
    expect(await listNotificationTitles(manager)).toHaveLength(1);
  });

  it('marks the notification that asked for the step as read', async () => {
    const { evaluation, staff, manager } = await createEvaluationFixture(server, { stage: 'self' });
    await evaluation.submit(staff);

    await evaluation.submit(manager);

    const { body } = await manager.api.get('/notifications');
    expect(body).toMatchObject({ items: [{ readAt: expect.any(String) }], unreadCount: 0 });
  });
});

describe('send-back', () => {
  it.each([
    ['self', 'manager', 'goals', 'staff'],
    ['first', 'manager', 'self', 'staff'],
    ['final', 'admin', 'first', 'manager'],
    ['done', 'admin', 'final', 'admin'],
  ] as const)(
    'moves %s by %s to %s and notifies %s',
    async (stage, role, previousStage, nextRole) => {
      const fixture = await createEvaluationFixture(server, { stage });

      const { body } = await fixture.evaluation.sendBack(fixture[role], 'Add an example');

      expect(body).toMatchObject({ stage: previousStage, returnReason: 'Add an example' });
      expect(await listNotificationTitles(fixture[nextRole])).toContainEqual(
        expect.stringMatching(/sent back/),
      );
    },
  );

  it.each([
    ['goals', 'admin'],
    ['first', 'staff'],
    ['final', 'manager'],
    ['done', 'manager'],
  ] as const)('refuses %s from %s', async (stage, role) => {
    const fixture = await createEvaluationFixture(server, { stage });

    expect((await fixture.evaluation.sendBack(fixture[role])).status).toBe(403);
  });

  it.each(['', '  \n'])('refuses the reason %j', async (reason) => {
    const { evaluation, manager } = await createEvaluationFixture(server, { stage: 'first' });

    const response = await evaluation.sendBack(manager, reason);

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { reason: expect.any(String) } },
    });
  });

  it('keeps earlier input', async () => {
    const { evaluation, manager } = await createEvaluationFixture(server, { stage: 'first' });

    const { body } = await evaluation.sendBack(manager);

    expect(body).toMatchObject({
      selfScores: evaluation.buildScores(3, 3),
      comments: { self: 'self comment' },
    });
  });

  it('moves the reason to the history on resubmission', async () => {
    const { evaluation, staff, manager } = await createEvaluationFixture(server, {
      stage: 'first',
    });
    await evaluation.sendBack(manager, 'Add an example');

    const { body } = await evaluation.submit(staff);

    expect(body.returnReason).toBeNull();
    expect(body.events.slice(-2)).toMatchObject([
      { action: 'sent_back', actorName: manager.displayName, reason: 'Add an example' },
      { action: 'submitted', fromStage: 'self', toStage: 'first' },
    ]);
  });

  it('replaces an evaluator who left after the evaluation was done', async () => {
    const { db, evaluation, manager, admin } = await createEvaluationFixture(server, {
      stage: 'done',
    });
    await db.update(users).set({ status: 'disabled' }).where(eq(users.id, manager.id));

    expect((await evaluation.sendBack(admin)).body.evaluatorId).toBe(admin.id);
  });
});

describe('read-only evaluations', () => {
  it('refuses a submit in a closed period', async () => {
    const { db, evaluation, staff } = await createEvaluationFixture(server);
    await db.update(periods).set({ status: 'closed' }).where(eq(periods.id, evaluation.period.id));

    expect((await evaluation.submit(staff)).body.code).toBe('evaluation_period_closed');
    expect((await staff.api.get(evaluation.path)).body.allowedActions).toEqual([]);
  });

  it('refuses a send-back of a cancelled evaluation', async () => {
    const { db, evaluation, admin } = await createEvaluationFixture(server, { stage: 'first' });
    await db
      .update(evaluations)
      .set({ cancelledAt: new Date() })
      .where(eq(evaluations.id, evaluation.id));

    expect((await evaluation.sendBack(admin)).body.code).toBe('evaluation_cancelled');
    expect((await admin.api.get(evaluation.path)).body.allowedActions).toEqual([]);
  });
});

describe('finalizeEvaluations', () => {
  function createAdminContext(admin: TestUser) {
    const actor = { ...admin, sessionId: 'session', timeZone: 'UTC', companyTimeZone: 'UTC' };
    return { ...createContext(server.dependencies), actor };
  }

  it('takes the first-level scores and the default rating', async () => {
    const { evaluation, admin, staff } = await createEvaluationFixture(server, { stage: 'final' });
    const { expectedVersion } = await evaluation.getExpectedState();

    await finalizeEvaluations(createAdminContext(admin), [{ id: evaluation.id, expectedVersion }]);

    expect((await staff.api.get(evaluation.path)).body).toMatchObject({
      stage: 'done',
      finalScores: evaluation.buildScores(3, 3),
      finalRating: 'B',
      events: { length: 4 },
    });
  });

  it('skips a stale evaluation', async () => {
    const { evaluation, admin } = await createEvaluationFixture(server, { stage: 'final' });

    const ids = await finalizeEvaluations(createAdminContext(admin), [
      { id: evaluation.id, expectedVersion: 1 },
    ]);

    expect(ids).toEqual([]);
  });
});

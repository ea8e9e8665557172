import { expect, it } from 'vitest';
import { buildDraftContent } from '../../dev/factories/evaluations.js';
import type { VersionVector } from '../../src/modules/evaluations/tables.js';
import type { TestUser } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { createEvaluationFixture } from './evaluation-fixture.js';

const server = await startTestServer();

async function arrangeSelfStage() {
  const fixture = await createEvaluationFixture(server, { stage: 'self' });
  const { evaluation, staff } = fixture;
  return {
    ...fixture,
    saveDraft: (comment: string, versionVector: VersionVector) =>
      staff.api.put(`${evaluation.path}/draft`, {
        stage: 'self',
        content: buildDraftContent({ comment }),
        versionVector,
      }),
    async getDraftComment(user: TestUser = staff) {
      const { drafts } = (await user.api.get(evaluation.path)).body;
      return drafts.find(({ stage }: { stage: string }) => stage === 'self')?.content.comment;
    },
  };
}

it('returns a draft exactly as it was typed', async () => {
  const { saveDraft, getDraftComment } = await arrangeSelfStage();

  await saveDraft(' Half a sentence ', { phone: 1 });

  expect(await getDraftComment()).toBe(' Half a sentence ');
});

it.each(['manager', 'admin'] as const)('hides a draft from the %s', async (role) => {
  const fixture = await arrangeSelfStage();

  await fixture.saveDraft('Private', { phone: 1 });

  expect(await fixture.getDraftComment(fixture[role])).toBeUndefined();
});

it('accepts a save that skips coalesced ones', async () => {
  const { saveDraft, getDraftComment } = await arrangeSelfStage();
  await saveDraft('First', { phone: 1 });

  await saveDraft('Ninth', { phone: 9 });

  expect(await getDraftComment()).toBe('Ninth');
});

it('ignores a save that arrives after a newer one', async () => {
  const { saveDraft } = await arrangeSelfStage();
  await saveDraft('Second', { phone: 2 });

  const response = await saveDraft('First', { phone: 1 });

  expect(response).toMatchObject({ status: 200, body: { content: { comment: 'Second' } } });
});

it('lets a second device continue a draft', async () => {
  const { saveDraft, getDraftComment } = await arrangeSelfStage();
  await saveDraft('Phone', { phone: 1 });

  await saveDraft('Phone, then tablet', { phone: 1, tablet: 1 });

  expect(await getDraftComment()).toBe('Phone, then tablet');
});

it('refuses a draft that lacks another device’s edit', async () => {
  const { saveDraft, getDraftComment } = await arrangeSelfStage();
  await saveDraft('Tablet', { phone: 1, tablet: 1 });

  const response = await saveDraft('Phone', { phone: 2 });

  expect(response).toMatchObject({ status: 409, body: { code: 'evaluation_draft_conflict' } });
  expect(await getDraftComment()).toBe('Tablet');
});

it('accepts only one of two concurrent first drafts', async () => {
  const { saveDraft } = await arrangeSelfStage();

  const responses = await Promise.all([
    saveDraft('Phone', { phone: 1 }),
    saveDraft('Tablet', { tablet: 1 }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('refuses a draft that arrives after the submit', async () => {
  const { evaluation, staff, saveDraft } = await arrangeSelfStage();
  await evaluation.submit(staff);

  const response = await saveDraft('Late', { phone: 1 });

  expect(response.body.code).toBe('evaluation_stale');
  expect((await evaluation.getRow()).comments.self).toBe('self comment');
});

it('reopens with the submitted input after a send-back, not with an older draft', async () => {
  const { evaluation, staff, manager, saveDraft, getDraftComment } = await arrangeSelfStage();
  await saveDraft('Older', { tablet: 1 });
  await evaluation.submit(staff);
  await evaluation.sendBack(manager);

  await saveDraft('Older', { tablet: 1 });

  expect(await getDraftComment()).toBe('self comment');
});

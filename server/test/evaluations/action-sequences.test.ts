import fc from 'fast-check';
import { expect, it } from 'vitest';
import { stageEnum, type Stage } from '../../src/modules/evaluations/tables.js';
import { createTestCompany } from '../support/test-company.js';
import { startTestServer } from '../support/test-server.js';
import { addEvaluation, hiddenFromSubject } from './evaluation-fixture.js';

const server = await startTestServer();

const parties = ['subject', 'evaluator', 'admin', 'otherManager', 'colleague'] as const;
type Party = (typeof parties)[number];

/** The model that the server is checked against. */
const allowedParties: Record<'submit' | 'sendBack', Record<Stage, Party[]>> = {
  submit: {
    goals: ['subject'],
    self: ['subject'],
    first: ['evaluator'],
    final: ['admin'],
    done: [],
  },
  sendBack: {
    goals: [],
    self: ['evaluator', 'admin'],
    first: ['evaluator', 'admin'],
    final: ['admin'],
    done: ['admin'],
  },
};

const attemptArbitrary = fc.record({
  party: fc.constantFrom(...parties),
  action: fc.constantFrom('submit' as const, 'sendBack' as const),
  isStale: fc.nat(4).map((value) => value === 0),
});

it('keeps the stage order, the rights and the hidden scores in any sequence of attempts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...stageEnum.enumValues),
      fc.array(attemptArbitrary, { minLength: 10, maxLength: 14 }),
      async (startStage, attempts) => {
        const testCompany = await createTestCompany(server);
        const evaluation = await addEvaluation(testCompany, { stage: startStage });
        const usersByParty = {
          subject: testCompany.staff,
          evaluator: testCompany.manager,
          admin: testCompany.admin,
          otherManager: await testCompany.addUser({ role: 'manager' }),
          colleague: await testCompany.addUser(),
        };

        for (const { party, action, isStale } of attempts) {
          const before = await evaluation.getRow();
          const path = `${evaluation.path}/${action === 'submit' ? 'submit' : 'send-back'}`;
          const expectedVersion = before.version - Number(isStale);
          const body = await evaluation.buildSubmitBody({ expectedVersion, reason: 'Reason' });

          const response = await usersByParty[party].api.post(path, body);

          const isAllowed = !isStale && allowedParties[action][before.stage].includes(party);
          const offset = isAllowed ? { submit: 1, sendBack: -1 }[action] : 0;
          const stage = stageEnum.enumValues[stageEnum.enumValues.indexOf(before.stage) + offset];
          const seenBySubject = (await testCompany.staff.api.get(evaluation.path)).body;
          expect(isAllowed ? [200] : [403, 404, 409]).toContain(response.status);
          expect(seenBySubject).toMatchObject({
            stage,
            version: before.version + Math.abs(offset),
          });
          if (stage !== 'done') expect(seenBySubject).toMatchObject(hiddenFromSubject);
        }
      },
    ),
    { seed: 20270110, numRuns: 15 },
  );
}, 60_000);

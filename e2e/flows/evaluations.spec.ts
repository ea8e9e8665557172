import type { Locator, Page } from '@playwright/test';
import type { Company } from '../support/company';
import { findOpenEvaluationId, openEvaluation, pickScores } from '../support/evaluations';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';

function getStep(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

async function getEvaluation(company: Company, localPart: string, id: string) {
  const { api } = await company.connectAs(localPart);
  return api.request('GET /evaluations/{id}', { path: { id } });
}

/** Takes `mina` through a new period, on two criteria weighted 60 and 40, until she waits for the admin. */
async function arrangeSixtyFortyEvaluation(company: Company): Promise<string> {
  const [admin, manager, staff] = await Promise.all([
    company.connectAs('alex'),
    company.connectAs('sam'),
    company.connectAs('mina'),
  ]);
  const path = { gradeId: staff.user.gradeId ?? '', courseId: staff.user.courseId ?? '' };
  const published = await admin.api.request('GET /grades/{gradeId}/courses/{courseId}/criteria', {
    path,
  });
  await admin.api.request('PUT /grades/{gradeId}/courses/{courseId}/criteria', {
    path,
    body: {
      expectedVersion: published.version,
      criteria: [
        { title: 'Quality', description: '', weight: 60 },
        { title: 'Speed', description: '', weight: 40 },
      ],
    },
  });
  const period = await admin.api.request('POST /periods', {
    body: {
      name: 'Spring 2090',
      start: '2090-01-01',
      end: '2090-06-30',
      goalDeadline: '2090-01-15',
      selfDeadline: '2090-06-10',
      firstDeadline: '2090-06-20',
    },
  });
  await admin.api.request('POST /periods/{id}/evaluations', { path: { id: period.id } });

  const { items } = await staff.api.request('GET /evaluations', { query: { periodId: period.id } });
  let [evaluation] = items;
  if (!evaluation) throw new Error(`No evaluation was created, periodId=${period.id}`);
  const scores = Object.fromEntries(evaluation.criteria.map(({ id }) => [id, 3]));
  const goals = [{ text: 'Run the grill alone', weight: 100 }];
  for (const { api } of [staff, staff, manager]) {
    evaluation = await api.request('POST /evaluations/{id}/submit', {
      path: { id: evaluation.id },
      body: { expectedStage: evaluation.stage, expectedVersion: evaluation.version, goals, scores },
    });
  }
  return evaluation.id;
}

test('goals are blocked at a total of 90% and advance at 100%', async ({ page, demo }) => {
  await openEvaluation(page, demo, 'kei');
  await getField(page, 'Goal 1').fill('Learn every dish on the lunch menu');
  await getField(page, 'Weight of goal 1').fill('90');
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('Your goals add up to 90%. Add 10% more.');
  await expect(getButton(page, 'Confirm and submit')).toBeHidden();

  await getField(page, 'Weight of goal 1').fill('100');
  await getButton(page, 'Submit').click();
  await getButton(page, 'Confirm and submit').click();
  await expect(getStep(page, 'Self, current step')).toBeVisible();
});

test('the evaluator can only read an evaluation that is in self', async ({ page, sharedDemo }) => {
  await openEvaluation(page, sharedDemo, 'sam', 'mina');

  await expect(getVisibleText(page, 'Waiting for Mina Sato')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(getButton(page, 'Submit')).toBeHidden();
});

test('a send-back needs a reason and notifies the evaluated person', async ({ page, demo }) => {
  const { id } = await openEvaluation(page, demo, 'sam', 'dario');
  await getButton(page, 'Send back').click();
  const sendBackButton = page.getByRole('dialog').getByRole('button', { name: 'Send back' });
  await sendBackButton.click();
  await expect(getVisibleText(page, /^Write a reason/)).toBeVisible();

  await getField(page, 'Reason').fill('Please add an example for teamwork.');
  await sendBackButton.click();
  await expect(getStep(page, 'Self, current step')).toBeVisible();

  const { api } = await demo.openAppAs(page, 'dario', `evaluations/${id}`);
  await expect(getVisibleText(page, 'Sent back by Sam Okafor')).toBeVisible();
  const { items } = await api.request('GET /notifications', {});
  expect(items[0]).toMatchObject({ subjectId: id, title: 'Your self-evaluation was sent back' });
});

test('final scores of 5 and 3 at weights of 60 and 40 give 4.20 and A', async ({ page, demo }) => {
  const id = await arrangeSixtyFortyEvaluation(demo);
  await demo.openAppAs(page, 'alex', `evaluations/${id}`);

  await pickScores(page, [5, 3]);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Confirm and submit').click();
  await getButton(page, 'View result').click();

  await expect(getVisibleText(page, '4.20')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Rating A' })).toBeVisible();
  expect((await getEvaluation(demo, 'mina', id)).stage).toBe('done');
});

test('six criteria are scored offline, saved and submitted in 16 taps from Home', async ({
  page,
  demo,
}) => {
  let tapCount = 0;
  async function tap(control: Locator) {
    tapCount++;
    await control.click();
  }
  const id = await findOpenEvaluationId(demo, 'eli');
  await demo.openAppAs(page, 'eli');

  await tap(getButton(page, /Start your self-evaluation/));
  await tap(getButton(page, /^Start$/));
  await page.context().setOffline(true);
  for (const label of ['Next', 'Next', 'Next', 'Next', 'Next', 'Review']) {
    await tap(page.getByRole('radio', { name: /Strong/ }));
    await tap(getButton(page, label));
  }
  await tap(getButton(page, 'Save draft'));
  await expect(getVisibleText(page, 'Saved on device')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await tap(getButton(page, 'Submit'));

  await expect(getStep(page, 'First-level, current step')).toBeVisible();
  expect((await getEvaluation(demo, 'daniel', id)).selfWeightedScore).toBe(4);
  expect(tapCount).toBeLessThanOrEqual(16);
});

import type { Page } from '@playwright/test';
import { openEvaluation, pickScores } from '../support/evaluations';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await getVisibleText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, `evaluations/${name}`);
}

test('lists', async ({ page, sharedDemo, emptyCompany }) => {
  await sharedDemo.openAppAs(page, 'mina', 'tabs/evaluations');
  await captureWhenVisible(page, 'Your turn: score your own work', 'list-staff');

  await sharedDemo.openAppAs(page, 'sam', 'tabs/evaluations');
  await captureWhenVisible(page, 'Dario Ortiz', 'list-manager');

  await sharedDemo.openAppAs(page, 'alex', 'tabs/evaluations');
  await captureWhenVisible(page, 'Aiko Kobayashi', 'list-admin');

  await emptyCompany.openAppAs(page, 'alex', 'tabs/evaluations');
  await captureWhenVisible(page, 'No evaluation period open', 'list-empty');
});

test('goals', async ({ page, demo }) => {
  await openEvaluation(page, demo, 'kei');
  await captureWhenVisible(page, 'What do you want to get better at?', 'goals-empty');

  await getButton(page, 'Ideas').click();
  await captureWhenVisible(page, 'Ideas for goals', 'goals-ideas');

  await getButton(page, 'Know the allergens').click();
  await getButton(page, 'Add a goal').click();
  await getField(page, 'Weight of goal 2').fill('40');
  await getButton(page, 'Submit').click();
  await captureWhenVisible(page, 'Fill this in.', 'goals-invalid');

  await getField(page, 'Goal 2').fill('Finish prep by 11:00 on every shift');
  await getButton(page, 'Split evenly').click();
  await getButton(page, 'Submit').click();
  await captureWhenVisible(page, 'Check before you submit', 'goals-review');

  await getButton(page, 'Confirm and submit').click();
  await captureWhenVisible(page, 'Goals submitted', 'goals-receipt');

  await getButton(page, 'Continue').click();
  await captureWhenVisible(page, 'Look back on your own work', 'self-intro');
});

test('self-evaluation', async ({ page, demo }) => {
  await openEvaluation(page, demo, 'mina');
  await page.getByRole('radio', { name: /Strong/ }).click();
  await captureWhenVisible(page, 'Synced', 'self-card');

  await page.context().setOffline(true);
  await getButton(page, 'Add an example').click();
  await getField(page, 'Your example (optional)').fill('I found the warm fridge in November.');
  await captureWhenVisible(page, 'Saved on device', 'self-note-offline');

  for (const label of ['Next', 'Next', 'Next', 'Review']) await getButton(page, label).click();
  await captureWhenVisible(page, 'Check before you submit', 'self-review-incomplete');

  await getButton(page, 'Submit').click();
  for (const label of ['Next', 'Next', 'Review']) {
    await page.getByRole('radio', { name: /Meets the standard/ }).click();
    await getButton(page, label).click();
  }
  await getButton(page, 'Submit').click();
  await captureWhenVisible(page, 'Waiting to be sent', 'self-pending');

  await page.context().setOffline(false);
  await captureWhenVisible(page, 'Self-evaluation submitted', 'self-receipt');
});

test('draft conflict and refused submit', async ({ page, demo }) => {
  const { id, api } = await openEvaluation(page, demo, 'ana');
  await captureWhenVisible(page, 'Sent back by Sam Okafor', 'self-sent-back');

  await page.context().setOffline(true);
  await getField(page, 'Your comment (optional)').fill('Written on the bus.');
  const { selfScores, stage, version } = await api.request('GET /evaluations/{id}', {
    path: { id },
  });
  const content = {
    goals: [],
    scores: selfScores ?? {},
    notes: {},
    comment: 'Written on the tablet.',
    finalRating: null,
    ratingNote: '',
  };
  await api.request('PUT /evaluations/{id}/draft', {
    path: { id },
    body: { stage, content, versionVector: { tablet: 1 } },
  });
  await page.context().setOffline(false);
  await captureWhenVisible(page, 'This draft was also changed on another device', 'draft-conflict');

  await getButton(page, 'Compare drafts').click();
  await captureWhenVisible(page, 'On this device', 'draft-comparison');

  await getButton(page, 'Keep this device’s draft').click();
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Submit').click();
  const manager = await demo.connectAs('sam');
  await manager.api.request('POST /evaluations/{id}/send-back', {
    path: { id },
    body: { expectedStage: stage, expectedVersion: version, reason: 'Please add a coaching goal.' },
  });
  await page.context().setOffline(false);
  await expect(getField(page, 'Goal 1')).toBeVisible();
  await captureWhenVisible(page, 'This evaluation was updated by someone else', 'submit-refused');

  await getButton(page, 'View draft').click();
  await captureWhenVisible(page, 'Written on the bus.', 'unsent-draft');
});

test('first-level', async ({ page, demo }) => {
  await openEvaluation(page, demo, 'sam', 'dario');
  await pickScores(page, [4, 4, 5, 1, 3]);
  await captureWhenVisible(page, 'Monthly average', 'first-level');
  await captureWhenVisible(page, 'Your comment (optional)', 'first-level-comment');

  await getButton(page, 'Submit').click();
  await captureWhenVisible(page, 'Not scored', 'first-level-review');

  await getButton(page, /Not scored/).click();
  await captureWhenVisible(page, 'Role model', 'first-level-descriptions');

  await openEvaluation(page, demo, 'sam', 'mina');
  await captureWhenVisible(page, 'Waiting for Mina Sato', 'waiting');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Send back to goals').click();
  await expect(getField(page, 'Reason')).toBeVisible();
  await getButton(page, /^Send back$/).click();
  await captureWhenVisible(page, /^Write a reason/, 'send-back');
});

test('finalize', async ({ page, demo }) => {
  await openEvaluation(page, demo, 'alex', 'rosa');
  await captureWhenVisible(page, 'Monthly average', 'finalize');

  await page.getByRole('radio', { name: 'S', exact: true }).click();
  await captureWhenVisible(page, 'Why the rating differs (optional)', 'finalize-rating');

  await getButton(page, 'Submit').click();
  await captureWhenVisible(page, 'Submit and next', 'finalize-review');
});

test('result', async ({ page, sharedDemo }) => {
  await openEvaluation(page, sharedDemo, 'theo');
  await captureWhenVisible(page, 'By criterion', 'result');
  await captureWhenVisible(page, 'How the score adds up', 'result-calculation');
  await captureWhenVisible(page, 'Goals submitted', 'result-history');

  await getButton(page, 'Self, finished').click();
  await captureWhenVisible(page, 'Self-evaluation', 'finished-step');
});

/** A company's first days, by taps alone: without deep links or reloads, a stale list or a dead end fails the test. */
import type { Page } from '@playwright/test';
import { Company } from '../support/company';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { getResultChoice } from '../support/hygiene';
import { chooseDemoFiles } from '../support/media';
import {
  acceptInvite,
  chooseOption,
  openInboxItem,
  openTab,
  signIn,
  signOut,
  tapButtons,
} from '../support/navigation';
import { scoreEveryCriterion } from '../support/periods';

const NG_ITEM = 'Toilets are clean and stocked';
const NG_NOTE = 'No paper towels left';
const POST_TITLE = 'Opening the grill';
const VIDEO_TITLE = 'Knife basics';

async function addStore(page: Page) {
  await tapButtons(page, 'Add your stores', 'Add store');
  await getField(page, 'Name').fill('Harborside');
  await tapButtons(page, 'Save');
  await expect(getButton(page, 'Harborside')).toBeVisible();
}

async function publishCriteria(page: Page) {
  await openTab(page, 'Home');
  await tapButtons(page, 'Publish criteria', 'Start from the template', 'Publish 8 sets');
  await expect(getVisibleText(page, '8 of 8 sets published')).toBeVisible();
}

async function inviteManagerAndStaff(page: Page, company: Company) {
  await openTab(page, 'Home');
  await tapButtons(page, 'Invite your people', /^Invite$/);
  await getField(page, 'E-mail').fill(company.getEmail('sam'));
  await page.getByRole('radio', { name: 'Manager' }).click();
  await expect(getButton(page, 'Store: Harborside')).toBeVisible();
  await tapButtons(page, 'Send invite', 'Invite another');

  await getField(page, 'E-mail').fill(company.getEmail('mina'));
  await chooseOption(page, 'Grade', 'Staff');
  await chooseOption(page, 'Course', 'Kitchen');
  await tapButtons(page, 'Send invite', /^Done$/);
  await expect(getVisibleText(page, '1 of 3 have joined')).toBeVisible();
}

async function openShiftMonth(page: Page) {
  await openTab(page, 'Shifts');
  await tapButtons(page, 'Shift month not opened yet', 'Open a month', /^Open [A-Z]/, /Collecting/);
  await tapButtons(page, 'No time slots yet', 'Start with lunch and dinner');
  await expect(getButton(page, 'Dinner')).toBeVisible();
}

async function writePost(page: Page) {
  await openTab(page, 'Learn');
  await page.getByRole('radio', { name: 'Know-how' }).click();
  await tapButtons(page, 'Write a post');
  await getField(page, 'Title').fill(POST_TITLE);
  await getField(page, 'Text').fill('Light it twenty minutes before service.');
  await tapButtons(page, 'Publish');
  await expect(getButton(page, POST_TITLE)).toBeVisible();
}

async function submitPreferences(page: Page) {
  await tapButtons(page, /^Send \w+ preferences/, 'Select blank days', 'Available', 'Any time');
  await tapButtons(page, 'Submit preferences');
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
}

async function startPeriod(page: Page) {
  await tapButtons(page, 'Open an evaluation period', 'New period', 'Save and preview');

  // The manager was invited without a grade, and is left out until they have one.
  await page.getByRole('radio', { name: /^Left out/ }).click();
  await tapButtons(page, /Sam Okafor.*Set grade/);
  await chooseOption(page, 'Grade', 'Manager');
  await chooseOption(page, 'Course', 'Kitchen');
  await tapButtons(page, 'Review changes', 'Save changes');

  await tapButtons(page, 'Start for 2 people');
  await expect(getButton(page, 'Everyone, Goals: 2')).toBeVisible();
}

async function setUpHygieneChecklist(page: Page) {
  await openTab(page, 'Hygiene');
  await tapButtons(page, 'Harborside', 'Set up the checklist', 'Start from the usual checks');
  await tapButtons(page, 'Save');
  await expect(getVisibleText(page, 'Checklist saved')).toBeVisible();
}

async function uploadVideo(page: Page) {
  await openTab(page, 'Learn');
  await tapButtons(page, 'Upload a video');
  await chooseDemoFiles(page, 'Choose a video', ['knife.mp4']);
  await getField(page, 'Title').fill(VIDEO_TITLE);
  await getField(page, 'Category').fill('Kitchen');
  await expect(getVisibleText(page, 'Uploaded')).toBeVisible();
  await tapButtons(page, 'Publish');
  await expect(getButton(page, VIDEO_TITLE)).toBeVisible();
}

async function submitGoals(page: Page) {
  await openInboxItem(page, 'Set your goals');
  await getField(page, 'Goal 1').fill('Run the grill alone on Fridays');
  await tapButtons(page, 'Submit', 'Confirm and submit');
  await expect(getButton(page, 'Continue')).toBeVisible();
}

async function submitSelfEvaluation(page: Page) {
  await tapButtons(page, 'Continue', /^Start$/);
  for (const label of ['Next', 'Next', 'Next', 'Next', 'Next', 'Review']) {
    await page.getByRole('radio', { name: /Strong/ }).click();
    await tapButtons(page, label);
  }
  await tapButtons(page, 'Submit', /^Done$/);
}

async function submitCheckWithNg(page: Page) {
  await openTab(page, 'Home');
  await tapButtons(page, 'Hygiene checklist');
  await getField(page, 'Fridge').fill('3');
  await getField(page, 'Freezer').fill('-20');
  for (const choice of await page.getByRole('radio', { name: /^OK: / }).all()) await choice.click();
  await getResultChoice(page, 'NG', NG_ITEM).click();
  await getField(page, `Note: ${NG_ITEM}`).fill(NG_NOTE);
  await tapButtons(page, 'Submit checklist');
  await expect(getVisibleText(page, '1 item flagged')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
}

async function resolveFlag(page: Page) {
  await openInboxItem(page, 'Hygiene: 1 item flagged');
  await expect(getVisibleText(page, NG_NOTE)).toBeVisible();
  await tapButtons(page, `Resolve: ${NG_ITEM}`, 'Mark as resolved');
  await expect(getButton(page, `Reopen: ${NG_ITEM}`)).toBeVisible();
}

async function submitFirstLevel(page: Page) {
  await openInboxItem(page, 'Mina Sato is ready for your evaluation');
  await scoreEveryCriterion(page, 4);
  await tapButtons(page, 'Submit', 'Confirm and submit', /^Done$/);
}

async function saveMonthlyEvaluation(page: Page) {
  await openTab(page, 'Home');
  await tapButtons(page, /monthly evaluations/, 'Mina Sato');
  await scoreEveryCriterion(page, 4);
  await tapButtons(page, /^Save$/);
  await expect(getVisibleText(page, 'Saved for Mina Sato')).toBeVisible();
}

async function recordInterview(page: Page) {
  await openTab(page, 'People');
  await tapButtons(page, 'Mina Sato', 'Add interview');
  await getField(page, 'Topic').fill('First week');
  await tapButtons(page, /^Save$/);
  await expect(getVisibleText(page, 'First week')).toBeVisible();
}

async function fillAndConfirmMonth(page: Page) {
  await openTab(page, 'Shifts');
  await page.getByRole('radio', { name: 'Team' }).click();
  await tapButtons(page, /Collecting/);
  // A tablet opens on the month grid, and a phone on one day.
  await page
    .getByRole('button', { name: /^Mina Sato(,| 0)/ })
    .first()
    .click();
  await getField(page, 'Start').fill('11:00');
  await getField(page, 'End').fill('15:00');
  await tapButtons(page, 'Assign');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tapButtons(page, '1 of 2 submitted', 'Close early', 'Close now');
  await expect(getVisibleText(page, 'Harborside · Drafting')).toBeVisible();
  await tapButtons(page, 'Confirm month', 'Confirm and notify');
  await expect(getVisibleText(page, 'Harborside · Confirmed')).toBeVisible();
}

async function finalizeEvaluation(page: Page) {
  await openInboxItem(page, 'Mina Sato’s evaluation is ready to finalize');
  await tapButtons(page, 'Submit', 'Confirm and submit', /^Done$/);
  await openTab(page, 'Evaluations');
  await expect(getVisibleText(page, '1 of 2 done')).toBeVisible();
}

async function readResults(page: Page) {
  await openInboxItem(page, 'Your evaluation result is ready');
  await expect(page.getByRole('img', { name: 'Rating A' }).last()).toBeVisible();

  await openInboxItem(page, /^Shifts for .+ are confirmed/);
  await expect(getVisibleText(page, /11:00\s?–\s?15:00/)).toBeVisible();

  await openTab(page, 'Home');
  await tapButtons(page, POST_TITLE);
  await expect(getVisibleText(page, 'Light it twenty minutes before service.')).toBeVisible();

  await openTab(page, 'Learn');
  await tapButtons(page, VIDEO_TITLE);
  await expect(getButton(page, 'Play')).toBeVisible();
}

for (const [device, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
})) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test('a new company gets from its first invite to results and shifts', async ({ page }) => {
      test.slow();
      const company = await Company.create('invited');
      const admin = company.getEmail('alex');
      const manager = company.getEmail('sam');
      const staff = company.getEmail('mina');
      await page.goto('/');

      await test.step('the admin joins and sets up the company', async () => {
        await acceptInvite(page, admin, 'Alex Rivera');
        await addStore(page);
        await publishCriteria(page);
        await inviteManagerAndStaff(page, company);
        await signOut(page);
      });

      await test.step('the manager joins, opens a shift month and writes a post', async () => {
        await acceptInvite(page, manager, 'Sam Okafor');
        await openShiftMonth(page);
        await writePost(page);
        await signOut(page);
      });

      await test.step('the staff member joins and submits preferences', async () => {
        await acceptInvite(page, staff, 'Mina Sato');
        await submitPreferences(page);
        await signOut(page);
      });

      await test.step('the admin starts a period, and adds a checklist and a video', async () => {
        await signIn(page, admin);
        await startPeriod(page);
        await setUpHygieneChecklist(page);
        await uploadVideo(page);
        await signOut(page);
      });

      await test.step('the staff member submits goals, scores and a hygiene check', async () => {
        await signIn(page, staff);
        await submitGoals(page);
        await submitSelfEvaluation(page);
        await submitCheckWithNg(page);
        await signOut(page);
      });

      await test.step('the manager follows up, evaluates and confirms the month', async () => {
        await signIn(page, manager);
        await resolveFlag(page);
        await saveMonthlyEvaluation(page);
        await recordInterview(page);
        await submitFirstLevel(page);
        await fillAndConfirmMonth(page);
        await signOut(page);
      });

      await test.step('the admin finalizes', async () => {
        await signIn(page, admin);
        await finalizeEvaluation(page);
        await signOut(page);
      });

      await test.step('the staff member finds the result, shift, post and video', async () => {
        await signIn(page, staff);
        await readResults(page);
      });
    });
  });
}

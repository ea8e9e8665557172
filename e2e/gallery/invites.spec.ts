import { chooseImportFile } from '../support/access';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { chooseOption } from '../support/navigation';

test('list and detail', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'invites');
  await expect(getButton(page, 'Hana Kim')).toBeVisible();
  await captureScreen(page, 'invites/list');

  await getButton(page, 'Hana Kim').click();
  await expect(getButton(page, 'Link and QR')).toBeVisible();
  await captureScreen(page, 'invites/detail');

  await getButton(page, 'Link and QR').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await captureScreen(page, 'invites/link');

  await getButton(page, 'Close').click();
  await getButton(page, 'Correct the address').click();
  await getField(page, 'E-mail').fill(demo.getEmail('hana.kim'));
  await captureScreen(page, 'invites/correct-address');

  await page.context().setOffline(true);
  await getButton(page, 'Save and resend').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'invites/detail-pending');
});

test('accepted invites', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'alex', 'invites?status=accepted');
  await getButton(page, 'Kei Tanaka').click();
  await expect(getVisibleText(page, 'Joined')).toBeVisible();
  await captureScreen(page, 'invites/detail-accepted');
});

test('a new company', async ({ page, emptyCompany }) => {
  await emptyCompany.openAppAs(page, 'alex', 'invites');
  await expect(getVisibleText(page, 'Bring your team in')).toBeVisible();
  await captureScreen(page, 'invites/list-empty');

  await getButton(page, 'Invite').click();
  await expect(getButton(page, 'Add a store')).toBeVisible();
  await captureScreen(page, 'invites/new-without-stores');
});

test('a new invite', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'new-invite');
  await getField(page, 'E-mail').fill(demo.getEmail('robin'));
  await getField(page, 'Name (optional)').fill('Robin Hale');
  await chooseOption(page, 'Store', 'Old Town');
  await captureScreen(page, 'invites/new');

  await getButton(page, 'Send invite').click();
  await expect(getButton(page, 'Invite another')).toBeVisible();
  await captureScreen(page, 'invites/new-sent');
});

test('import', async ({ page, demo }) => {
  const text = [
    'Full name,E-mail,Role,Store,Grade,Course',
    `Noah Williams,${demo.getEmail('noah')},Staff,Riverside,Trainee,Kitchen`,
    `Léa Moreau,${demo.getEmail('lea')},Manager,Old Town,Manager,Floor`,
    `Yusuf Demir,${demo.getEmail('yusuf')},,Market Hall,Staff,Kitchen`,
    `Mina Sato,${demo.getEmail('mina')},Staff,Riverside,Staff,Kitchen`,
    `Ella Brown,${demo.getEmail('ella')},Staff,Uptown,Trainee,Floor`,
    'Kai Nakamura,kai.nakamura,Staff,,,',
  ].join('\n');
  await demo.openAppAs(page, 'alex', 'import-invites');
  await expect(getButton(page, 'Choose file')).toBeVisible();
  await captureScreen(page, 'invites/import');

  await chooseImportFile(page, Buffer.from(text, 'latin1'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'invites/import-unreadable');

  await chooseImportFile(page, Buffer.from(text));
  await expect(getButton(page, 'Invite 3 people')).toBeVisible();
  await captureScreen(page, 'invites/import-preview');

  await getButton(page, 'Invite 3 people').click();
  await getButton(page, 'Send invites').click();
  await expect(getVisibleText(page, '3 of 3 e-mails sent')).toBeVisible();
  await getButton(page, '3 Invited').click();
  await captureScreen(page, 'invites/import-done');
});

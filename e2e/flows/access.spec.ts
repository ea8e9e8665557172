import { chooseImportFile, waitForMailedPath } from '../support/access';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { chooseOption } from '../support/navigation';

const NEW_PASSWORD = 'saffron-whisk-81';

test('an invited staff member gets from the mail to Home', async ({ page, demo }) => {
  const email = demo.getEmail('robin');
  await demo.openAppAs(page, 'alex', 'new-invite');
  await getField(page, 'E-mail').fill(email);
  await chooseOption(page, 'Store', 'Old Town');
  await getButton(page, 'Send invite').click();

  await page.goto(await waitForMailedPath(email));
  await expect(getVisibleText(page, email)).toBeVisible();
  await getButton(page, 'Sign out and continue').click();
  await getField(page, 'Your name').fill('Robin Hale');
  await getField(page, 'Choose a password').fill(NEW_PASSWORD);
  await getButton(page, 'Accept invite').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getVisibleText(page, /Old Town/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'People' })).toHaveCount(0);
});

test('an unknown address is not found, and a known one resets its password', async ({
  page,
  emptyCompany,
}) => {
  await page.goto('/');
  await getField(page, 'E-mail').fill(emptyCompany.getEmail('nobody'));
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Account not found')).toBeVisible();

  await getButton(page, 'Forgot password?').click();
  // The sign-in screen behind also has an e-mail field.
  await expect(getButton(page, 'Send the link')).toBeVisible();
  await getField(page, 'E-mail').fill(emptyCompany.getEmail('alex'));
  await getButton(page, 'Send the link').click();
  await page.goto(await waitForMailedPath(emptyCompany.getEmail('alex')));
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an imported spreadsheet appears in the invite list', async ({ page, emptyCompany }) => {
  const lines = [
    'Full name;work_email;Role',
    `Zoë Dubois;${emptyCompany.getEmail('zoe')};Admin`,
    'Ben Carter;ben;Admin',
  ];
  await emptyCompany.openAppAs(page, 'alex', 'import-invites');

  await chooseImportFile(page, Buffer.from(lines.join('\r\n')));
  await expect(getVisibleText(page, '“ben” isn’t an e-mail address.')).toBeVisible();
  await getButton(page, 'Invite 1 person').click();
  await getButton(page, 'Send invites').click();
  await expect(getVisibleText(page, '1 of 1 e-mails sent')).toBeVisible();
  await getButton(page, 'See who has joined').click();

  await expect(getButton(page, 'Zoë Dubois')).toContainText('Sent');
});

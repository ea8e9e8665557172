import { DEMO_PASSWORD } from '../../server/dev/demo/logins';
import { inviteStaff, waitForMailedPath } from '../support/access';
import { apiUrl } from '../support/addresses';
import { listMails } from '../support/company';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';

const UNKNOWN_TOKEN = 'x'.repeat(43);

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth/sign-in');

  await getField(page, 'E-mail').fill('nobody@example.com');
  await getField(page, 'Password').fill('saffron-whisk-81');
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Account not found')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'auth/sign-in-not-found-offline');

  await getButton(page, 'I have an invite').click();
  await captureScreen(page, 'auth/paste-link');
});

test('company choice', async ({ page, emptyCompany, demo }) => {
  const email = demo.getEmail('eli');
  const { api } = await emptyCompany.connectAs('alex');
  const { inviteUrl } = await api.request('POST /invites', { body: { email, role: 'admin' } });
  await api.request('POST /invites/accept', {
    body: { token: inviteUrl.slice(-43), password: DEMO_PASSWORD },
  });

  await page.goto('/');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(DEMO_PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Choose a company')).toBeVisible();
  await captureScreen(page, 'auth/company-choice');
});

test('invite link', async ({ page, demo }) => {
  const path = await inviteStaff(demo, 'robin', 'Robin Hale');
  await page.setContent((await listMails(demo.getEmail('robin')))[0]?.html ?? '');
  await captureScreen(page, 'auth/invite-mail');

  await page.goto(apiUrl + path);
  await expect(page.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
    'href',
    `noren:/${path}`,
  );
  await captureScreen(page, 'auth/landing-page');

  await demo.openAppAs(page, 'mina', path.slice(1));
  await expect(getVisibleText(page, demo.getEmail('robin'))).toBeVisible();
  await captureScreen(page, 'auth/link-while-signed-in');

  await getButton(page, 'Sign out and continue').click();
  await expect(getField(page, 'Choose a password')).toBeVisible();
  await captureScreen(page, 'auth/accept-invite');
});

test('expired links', async ({ page }) => {
  await page.goto(`/invite#token=${UNKNOWN_TOKEN}`);
  await expect(getVisibleText(page, 'Ask your administrator for a new invite.')).toBeVisible();
  await captureScreen(page, 'auth/invite-expired');

  await page.goto(`/reset-password#token=${UNKNOWN_TOKEN}`);
  await expect(getButton(page, 'Send the link')).toBeVisible();
  await captureScreen(page, 'auth/reset-expired');
});

test('password reset', async ({ page, emptyCompany }) => {
  const email = emptyCompany.getEmail('alex');
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send the link')).toBeVisible();
  await getField(page, 'E-mail').fill(email);
  await captureScreen(page, 'auth/forgot-password');

  await getButton(page, 'Send the link').click();
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
  await captureScreen(page, 'auth/forgot-password-sent');

  await page.goto(await waitForMailedPath(email));
  await getField(page, 'New password').fill('saffron');
  await captureScreen(page, 'auth/reset-password');
});

test('change password', async ({ page, sharedDemo }) => {
  await sharedDemo.openAppAs(page, 'mina', 'settings/password');
  await expect(getField(page, 'Current password')).toBeVisible();
  await captureScreen(page, 'auth/change-password');
});

test('devices', async ({ page, demo }) => {
  await demo.openAppAs(page, 'mina', 'settings/devices');
  await expect(getVisibleText(page, 'iPad Air')).toBeVisible();
  await captureScreen(page, 'auth/devices');

  await page.context().setOffline(true);
  await getButton(page, 'Sign out iPad Air').click();
  await getButton(page, /^Sign out$/).click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'auth/devices-pending');
});

test('a session ended elsewhere', async ({ page, emptyCompany }) => {
  const { api } = await emptyCompany.openAppAs(page, 'alex', 'settings/devices');
  await expect(getVisibleText(page, 'No other devices')).toBeVisible();
  await captureScreen(page, 'auth/devices-empty');

  await api.request('POST /auth/logout', {});
  await page.reload();
  await expect(getVisibleText(page, 'You were signed out')).toBeVisible();
  await captureScreen(page, 'auth/signed-out');
});

import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';
import { chooseOption } from '../support/navigation';
import { openProfile, openUserForm } from '../support/users';

test('an interview written offline arrives once', async ({ page, demo }) => {
  const { api } = await demo.openAppAs(page, 'sam', 'tabs/people');
  await openProfile(page, 'Zoë Dubois', 'zoe');
  await getButton(page, 'Add interview').click();
  await page.context().setOffline(true);
  await getField(page, 'Topic').fill('Allergy questions');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  const [zoe] = (await api.request('GET /users', { query: { search: 'zoe' } })).items;
  const { items } = await api.request('GET /users/{id}/interviews', {
    path: { id: zoe?.id ?? '' },
  });
  expect(items.filter(({ topic }) => topic === 'Allergy questions')).toHaveLength(1);
});

test('a transfer shows in the career and the access history', async ({ page, demo }) => {
  await demo.openAppAs(page, 'alex', 'tabs/people');
  await openProfile(page, '髙橋 花子', '髙橋');
  await openUserForm(page);
  await chooseOption(page, 'Store', 'Old Town');
  await getButton(page, 'Review changes').click();

  await getButton(page, 'Save changes').click();

  await expect(getVisibleText(page, 'Transferred from Riverside to Old Town')).toBeVisible();
  await getButton(page, 'Manage').click();
  await getButton(page, 'Access history').click();
  await expect(page.getByLabel('Store: from Riverside to Old Town')).toBeVisible();
});

test('disabling a person ends their session', async ({ page, demo }) => {
  const dario = await demo.connectAs('dario');
  await demo.openAppAs(page, 'alex', `people/${dario.user.id}`);
  await getButton(page, 'Manage').click();
  await getButton(page, 'Disable access').click();
  const review = page.getByRole('dialog', { name: 'Disable access?' });
  await expect(review).toContainText('signed out on 1 device');

  await review.getByRole('button', { name: 'Disable access' }).click();

  await expect(getVisibleText(page, 'Access is disabled')).toBeVisible();
  await expect(dario.api.request('GET /me', {})).rejects.toMatchObject({ status: 401 });
});

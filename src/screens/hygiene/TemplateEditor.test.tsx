import { fireEvent, screen } from '@testing-library/react-native';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setOnline } from '../../../test/device';
import { expectBodies } from '../../../test/expectBodies';
import {
  buildStoreStatus,
  buildTemplate,
  freezerItem,
  toiletsItem,
} from '../../../test/factories/hygiene';
import { pressButton, pressControl, pressDialogButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const admin = { role: 'admin', storeId: null } as const;
const SAVE_ENDPOINT = 'PUT /stores/{id}/hygiene-template';

function createServer(template = buildTemplate({ items: [toiletsItem, freezerItem] })) {
  const statuses = [
    buildStoreStatus(),
    buildStoreStatus({ storeId: 'store-2', storeName: 'Old Town' }),
  ];
  return new FakeHttpServer()
    .on('GET /hygiene-statuses', { body: { items: statuses, nextCursor: null } })
    .on('GET /stores/{id}/hygiene-template', { body: template })
    .on('POST /stores/{id}/hygiene-template/copy', { status: 204 })
    .on(SAVE_ENDPOINT, { body: template });
}

describe('the template editor', () => {
  const options = { user: admin, path: 'hygiene-templates/store-1' };

  async function moveFreezerUp() {
    await pressButton('Reorder');
    await pressButton('Move Freezer up');
  }

  it('starts from the usual checks', async () => {
    await renderApp(createServer(buildTemplate({ version: 0, items: [] })), options);

    await pressButton('Start from the usual checks');

    expect(screen.getByText('At most -15 °C')).toBeOnTheScreen();
  });

  it('saves a new item with a lower limit', async () => {
    const server = createServer();
    await renderApp(server, options);
    await pressButton('Add an item');
    fireEvent.changeText(screen.getByLabelText('What to check'), 'Soup');
    fireEvent(screen.getByLabelText('Ask for a temperature'), 'valueChange', true);
    await pressControl('radio', 'At least');
    fireEvent.changeText(screen.getByLabelText('Limit'), '62,5');
    await pressButton('Add');

    await pressButton('Save');

    const soupItem = { label: 'Soup', temperature: { bound: 'min', limit: 62.5, unit: 'C' } };
    await expectBodies(server, SAVE_ENDPOINT, [{ items: [toiletsItem, freezerItem, soupItem] }]);
  });

  it('saves a new order and cutoff', async () => {
    const server = createServer();
    await renderApp(server, options);
    await moveFreezerUp();
    fireEvent.changeText(screen.getByLabelText('A new day starts at'), '03:00');

    await pressButton('Save');

    await expectBodies(server, SAVE_ENDPOINT, [
      { items: [freezerItem, toiletsItem], cutoffTime: '03:00', expectedId: 'template-1' },
    ]);
  });

  it('saves the closed weekdays', async () => {
    const server = createServer(buildTemplate({ closedWeekdays: [1, 2] }));
    await renderApp(server, options);
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save');

    await expectBodies(server, SAVE_ENDPOINT, [{ closedWeekdays: [2, 0] }]);
  });

  it('saves without an item that was removed', async () => {
    const server = createServer();
    await renderApp(server, options);
    await pressButton(/^Freezer/);
    await pressButton('Remove');
    await pressDialogButton('Remove');

    await pressButton('Save');

    await expectBodies(server, SAVE_ENDPOINT, [{ items: [toiletsItem] }]);
  });

  it('builds a second offline save on the first', async () => {
    const server = createServer();
    await renderApp(server, options);
    await moveFreezerUp();
    await setOnline(false);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Copy to other stores' });
    fireEvent.changeText(screen.getByLabelText('A new day starts at'), '03:00');
    await pressButton('Save');

    await setOnline(true);

    await expectBodies(server, SAVE_ENDPOINT, [
      { id: expect.any(String), expectedId: 'template-1' },
      { items: [freezerItem, toiletsItem] },
    ]);
    const [first, second] = server.getRequests(SAVE_ENDPOINT).map(({ body }) => body);
    expect(second).toMatchObject({ expectedId: (first as { id: string }).id });
  });

  it('keeps the changes when someone else saved first', async () => {
    const server = createServer();
    await renderApp(server, options);
    await moveFreezerUp();
    server
      .on(SAVE_ENDPOINT, { status: 409, error: { code: 'hygiene_template_changed' } })
      .on('GET /stores/{id}/hygiene-template', {
        body: buildTemplate({ id: 'template-2', version: 2 }),
      });

    await pressButton('Save');

    expect(await screen.findByText('Someone else saved this checklist')).toBeOnTheScreen();
    expect(screen.getByText('Freezer')).toBeOnTheScreen();
  });

  it('restores the saved template when changes are discarded', async () => {
    await renderApp(createServer(), options);
    fireEvent.changeText(await screen.findByLabelText('A new day starts at'), '03:00');
    await pressButton('Discard');

    await pressDialogButton('Discard');

    expect(screen.getByLabelText('A new day starts at')).toHaveDisplayValue('05:00');
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('copies to another store after a confirmation', async () => {
    const server = createServer();
    await renderApp(server, options);
    await pressButton('Copy to other stores');
    await pressControl('checkbox', /^Old Town/);
    await pressButton('Copy to 1 store');

    await pressDialogButton('Replace');

    await expectBodies(server, 'POST /stores/{id}/hygiene-template/copy', [
      { storeIds: ['store-2'] },
    ]);
  });
});

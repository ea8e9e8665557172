import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { useDeviceSettings } from '@/services/deviceSettings';
import { FakeHttpServer } from '../../../dev/FakeHttpServer';
import { setWindowSize } from '../../../test/device';
import { createUsersServer } from '../../../test/factories/users';
import { pressButton, pressControl } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

describe('the appearance', () => {
  async function chooseDarkAppearance() {
    const app = await renderApp(new FakeHttpServer(), { path: 'settings' });
    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');
    return app;
  }

  it('is kept on the device', async () => {
    await chooseDarkAppearance();

    expect(await AsyncStorage.getItem(useDeviceSettings.persist.getOptions().name!)).toContain(
      '"appearance":"dark"',
    );
  });

  it('applies to native controls', async () => {
    const app = await chooseDarkAppearance();

    expect(app.services.setAppearance).toHaveBeenLastCalledWith('dark');
  });
});

describe('on a phone', () => {
  it('returns from a section to the list', async () => {
    await renderApp(new FakeHttpServer(), { path: 'settings' });
    await pressButton(/^Password/);

    await pressButton('Back');

    expect(screen.getByText('Shared tablet')).toBeOnTheScreen();
  });

  it('opens a section once for a double tap', async () => {
    await renderApp(new FakeHttpServer(), { path: 'settings' });
    const row = screen.getByRole('button', { name: /^Password/ });

    fireEvent.press(row);
    fireEvent.press(row);

    expect(
      await screen.findAllByLabelText('Current password', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });
});

describe('on a tablet', () => {
  beforeEach(() => setWindowSize('tablet'));

  it('starts with the profile beside the list', async () => {
    await renderApp(createUsersServer(), { path: 'settings' });

    expect(await screen.findByText('Qualifications')).toBeOnTheScreen();
    expect(screen.getByText('Shared tablet')).toBeOnTheScreen();
  });

  it('opens a section beside the list', async () => {
    await renderApp(createUsersServer(), { path: 'settings' });

    await pressButton(/^Password/);

    expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
    expect(screen.getByText('Shared tablet')).toBeOnTheScreen();
  });

  it("keeps a section's input when the window becomes narrow", async () => {
    await renderApp(createUsersServer(), { path: 'settings/password' });
    fireEvent.changeText(screen.getByLabelText('Current password'), 'tomato');

    setWindowSize('phone');

    expect(screen.getByLabelText('Current password')).toHaveDisplayValue('tomato');
  });
});

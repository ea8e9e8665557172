import * as Sentry from '@sentry/react-native';
import { startCrashReporting } from './crashReporting';

beforeEach(() => jest.mocked(Sentry.init).mockClear());

it.each([undefined, ''])('stays off for dsn=%j', (dsn) => {
  startCrashReporting(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('starts without breadcrumbs or personal data', () => {
  startCrashReporting('https://key@sentry.test/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }),
  );
});

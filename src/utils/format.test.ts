import { formatDate } from './format';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'th-TH' }] }));

it('formats Gregorian dates in a locale that defaults to another calendar', () => {
  expect(formatDate('2027-03-19', 'medium')).toContain('2027');
});

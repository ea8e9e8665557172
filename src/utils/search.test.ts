import { matchesSearch } from './search';

it.each([
  ['Zoë Dubois', ' ZOE ', true],
  ['Bar 2', 'ｂａｒ ２', true],
  ['Riverside', '', true],
  ['Riverside', 'old', false],
])('matches text=%j against search=%j: %s', (text, search, expected) => {
  expect(matchesSearch(text, search)).toBe(expected);
});

import { LINK_TOKEN } from '../../test/factories/invites';
import { parseAccessLink } from './accessLinks';

it.each([
  [`https://noren.example.com/invite#token=${LINK_TOKEN}`, 'invite'],
  [`noren://invite#token=${LINK_TOKEN}`, 'invite'],
  [`noren://reset-password#token=${LINK_TOKEN}`, 'reset'],
  [`Accept the invite: <https://example.com/noren/invite#token=${LINK_TOKEN}>.\n`, 'invite'],
])('finds the token in %s', (text, kind) => {
  expect(parseAccessLink(text)).toEqual({ kind, token: LINK_TOKEN });
});

it.each([
  'noren://invites/invite-1',
  'https://noren.example.com/invite',
  `https://noren.example.com/invite#token=${LINK_TOKEN.slice(1)}`,
  `https://noren.example.com/invite#token=${LINK_TOKEN}x`,
])('finds no link in %s', (text) => {
  expect(parseAccessLink(text)).toBeUndefined();
});

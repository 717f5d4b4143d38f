import { findInviteToken } from './deepLinks';

test.each([
  'app.kabino://invite/aB3_x-9',
  'https://cabin.example.com/invite/aB3_x-9',
  'https://example.com/kabino/invite/aB3_x-9?utm_source=mail',
  'Join us: <https://cabin.example.com/invite/aB3_x-9>.',
])('finds the token in %s', (text) => {
  expect(findInviteToken(text)).toBe('aB3_x-9');
});

test.each(['app.kabino://oauth?state=1&code=2', 'app.kabino://invite/'])(
  'finds no token in %s',
  (text) => {
    expect(findInviteToken(text)).toBeUndefined();
  },
);

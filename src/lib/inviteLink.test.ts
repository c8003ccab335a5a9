import { expect, test } from 'vitest';

import { inviteTokenIn } from './inviteLink';

test.each([
  'https://porchnote.example.com/invite/0a1b2c',
  '  porchnote://invite/0a1b2c/\n',
  'Join us: <https://porchnote.example.com/invite/0A1B2C?utm=mail>. See you!',
  'https://filter.example.com/?url=https%3A%2F%2Fporchnote.example.com%2Finvite%2F0a1b2c&data=1',
])('finds the token in %j', (text) => {
  expect(inviteTokenIn(text)).toBe('0a1b2c');
});

test('finds none in other text', () => {
  expect(inviteTokenIn('https://porchnote.example.com/invite/')).toBeUndefined();
  expect(inviteTokenIn('Maya invited me')).toBeUndefined();
});

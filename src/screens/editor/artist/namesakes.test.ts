import { isSameName } from './namesakes';

test.each([
  ['Mina Seo', 'mina seo'],
  ['Mina Seo', 'Seo, Mina'],
  ['Léa Okafor', 'Lea Okafor'],
  ['Ji-won Han', 'Ji won Han'],
])('treats "%s" and "%s" as the same name', (a, b) => {
  expect(isSameName(a, b)).toBe(true);
});

test('does not treat part of a name as the same name', () => {
  expect(isSameName('Mina Seo', 'Mina')).toBe(false);
});

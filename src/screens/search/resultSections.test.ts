import { formatResultCount } from './resultSections';

test('reports a count below the server limit as the total', () => {
  expect(formatResultCount(29)).toBe('29 found');
});

test('does not report a count at the server limit as the total', () => {
  expect(formatResultCount(30)).toBe('first 30');
});

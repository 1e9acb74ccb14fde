import { formatArtistNames, formatDistance, formatDuration, getInitials } from './format';

test.each([
  [55, '55 min'],
  [240, '4 h'],
  [160, '2 h 40 min'],
])('formats a duration of %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [424, '420 m'],
  [996, '1.0 km'],
  [2_849, '2.8 km'],
  [120_400, '120 km'],
])('formats a distance of %i meters as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [['Mina', 'Jun'], 'Mina, Jun'],
  [['Mina', 'Jun', 'Lea'], 'Mina and 2 others'],
])('formats the artists %j as %s', (names, expected) => {
  expect(formatArtistNames(names.map((name) => ({ name })))).toBe(expected);
});

test.each([
  ['mina van seo', 'MV'],
  ['권하늘', '권'],
  ['𠮷田', '𠮷'],
])('returns the initials of %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

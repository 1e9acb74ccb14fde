import { buildExhibition, buildHall } from '../../dev/memory-api/factories';
import { getEndingTag, getStatusTag } from './statusTags';

const DATE = '2027-01-16';
const exhibition = buildExhibition({ hall: buildHall({ lastAdmissionMinutes: 30 }) });

test.each([
  ['09:59', 'Opens 10:00'],
  ['10:00', 'Open 10:00–18:00'],
  ['17:30', 'Open 10:00–18:00'],
  ['17:31', 'Last entry passed'],
  ['18:00', 'Closed now'],
])('labels the current date at %s as "%s"', (time, expected) => {
  expect(getStatusTag(exhibition, DATE, { date: DATE, time }).label).toBe(expected);
});

test('ignores the time of day for another date', () => {
  const tag = getStatusTag(exhibition, '2027-01-17', { date: DATE, time: '23:00' });

  expect(tag.label).toBe('Open 10:00–18:00');
});

test.each([
  ['2027-01-15', undefined],
  ['2027-01-16', 'Ends today'],
  ['2027-01-17', 'Ends tomorrow'],
  ['2027-01-23', 'Ends in 7 days'],
  ['2027-01-24', undefined],
])('labels the endDate %s as %s', (endDate, expected) => {
  expect(getEndingTag(endDate, DATE)?.label).toBe(expected);
});

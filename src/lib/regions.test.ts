import { groupByRegion } from './regions';

const SEOUL = 'Asia/Seoul';

function getRegions(halls: { region: string; timeZone: string }[]): string[] {
  return groupByRegion(halls, (hall) => hall, SEOUL).map(({ region }) => region);
}

test('lists each region once, alphabetically', () => {
  const halls = ['Samcheong', 'Hannam', 'Samcheong'].map((region) => ({ region, timeZone: SEOUL }));

  expect(getRegions(halls)).toEqual(['Hannam', 'Samcheong']);
});

test('lists regions in the local time zone first', () => {
  const halls = [
    { region: 'Chelsea', timeZone: 'America/New_York' },
    { region: 'Samcheong', timeZone: SEOUL },
  ];

  expect(getRegions(halls)).toEqual(['Samcheong', 'Chelsea']);
});

import { buildExhibition, buildSavedExhibition } from '../../../dev/memory-api/factories';
import type { Exhibition, SavedExhibition } from '../../api/types';
import { buildSavedList } from './savedListItems';

const OPTIONS = { today: '2027-01-16', timeZone: 'Asia/Seoul', isArchiveExpanded: true };

function buildSaved(overrides: Partial<Exhibition>, visitedAt: string | null = null) {
  return buildSavedExhibition({ exhibition: buildExhibition(overrides), visitedAt });
}

function getOutline(savedExhibitions: SavedExhibition[]): string[] {
  return buildSavedList(savedExhibitions, OPTIONS).map((item) =>
    item.type === 'row' ? item.saved.exhibition.title : item.type,
  );
}

test('keeps an exhibition that ended this week last in its region', () => {
  const saves = [
    buildSaved({ title: 'Ended', endDate: '2027-01-09' }),
    buildSaved({ title: 'On' }),
  ];

  expect(getOutline(saves)).toEqual(['regionHeader', 'On', 'Ended']);
});

test('archives an exhibition that ended more than a week ago', () => {
  const saves = [buildSaved({ title: 'Ended', endDate: '2027-01-08' })];

  expect(getOutline(saves)).toEqual(['archiveHeader', 'Ended']);
});

test('archives a visited exhibition', () => {
  const saves = [buildSaved({ title: 'Visited' }, '2027-01-15T03:00:00.000Z')];

  expect(getOutline(saves)).toEqual(['archiveHeader', 'Visited']);
});

test('mutes an exhibition that is no longer listed', () => {
  const items = buildSavedList([buildSaved({ published: false })], OPTIONS);

  expect(items[1]).toMatchObject({ isMuted: true });
});

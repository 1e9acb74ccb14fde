import { mergeValues } from './mergeValues';

const BASE = { name: 'Onul', closedDates: ['2027-01-01'] };

test('combines changes to different fields', () => {
  const merge = mergeValues(BASE, { ...BASE, name: 'Naeil' }, { ...BASE, closedDates: [] });

  expect(merge).toMatchObject({
    mergedValues: { name: 'Naeil', closedDates: [] },
    remoteFieldNames: ['closedDates'],
    conflictingFieldNames: [],
  });
});

test('keeps the local value of a field that both sides changed', () => {
  const merge = mergeValues(BASE, { ...BASE, name: 'Naeil' }, { ...BASE, name: 'Eoje' });

  expect(merge).toMatchObject({ mergedValues: { name: 'Naeil' }, conflictingFieldNames: ['name'] });
});

test('reports no local changes when both sides made the same change', () => {
  const merge = mergeValues(BASE, { ...BASE, closedDates: [] }, { ...BASE, closedDates: [] });

  expect(merge.hasLocalChanges).toBe(false);
});

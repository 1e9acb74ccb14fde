import { addDays } from '@hallway/core';
import { expect } from '@playwright/test';

import type { Catalog } from '../support/catalog';
import { createDailyHours, createUniqueName } from '../support/catalog';
import { describeContract, getItems, test } from './contractTest';

const COLLECTIONS = [
  {
    collection: 'halls',
    nameField: 'name',
    createRecord: (catalog: Catalog) => catalog.createHall(),
  },
  {
    collection: 'artists',
    nameField: 'name',
    createRecord: (catalog: Catalog) => catalog.createArtist(),
  },
  {
    collection: 'districts',
    nameField: 'label',
    createRecord: (catalog: Catalog) => catalog.createDistrict(),
  },
  {
    collection: 'exhibitions',
    nameField: 'title',
    createRecord: (catalog: Catalog) => catalog.createExhibition(),
  },
];

function getFieldError(field: string) {
  return { status: 400, fieldErrors: { [field]: expect.any(String) } };
}

for (const { collection, nameField, createRecord } of COLLECTIONS) {
  describeContract(`editing ${collection}`, () => {
    test('a created record can be read back', async ({ editor, catalog }) => {
      const record = await createRecord(catalog);

      expect(await editor.get(`/editor/${collection}/${record.id}`)).toEqual(record);
    });

    test('the list finds a record by its new name', async ({ editor, catalog }) => {
      const { id } = await createRecord(catalog);
      const name = createUniqueName('Renamed');

      const record = await editor.patch(`/${collection}/${id}`, { [nameField]: name });

      expect(await editor.get(`/editor/${collection}?q=${name}`)).toEqual({
        items: [record],
        nextCursor: null,
      });
    });

    test('an edit of an outdated version is a 409', async ({ editor, catalog }) => {
      const { id, updatedAt } = await createRecord(catalog);
      await editor.patch(`/${collection}/${id}`, { [nameField]: createUniqueName('First') });

      const request = editor.patch(`/${collection}/${id}`, {
        [nameField]: 'Second',
        expectedUpdatedAt: updatedAt,
      });

      await expect(request).rejects.toMatchObject({ status: 409 });
    });
  });
}

describeContract('editor rules', () => {
  test('an end date before the start date is refused', async ({ catalog, city }) => {
    const request = catalog.createExhibition({
      startDate: city.today,
      endDate: addDays(city.today, -1),
    });

    await expect(request).rejects.toMatchObject(getFieldError('endDate'));
  });

  test('an exhibition without an artist is refused', async ({ catalog }) => {
    await expect(catalog.createExhibition({ artistIds: [] })).rejects.toMatchObject(
      getFieldError('artistIds'),
    );
  });

  test('a closing time before the opening time is refused', async ({ catalog }) => {
    const request = catalog.createHall({ weeklyHours: createDailyHours('18:00', '10:00') });

    await expect(request).rejects.toMatchObject(getFieldError('weeklyHours'));
  });

  test('publishing in a hall without coordinates is refused', async ({ catalog }) => {
    const hall = await catalog.createHall({ lat: null, lng: null });

    await expect(catalog.createExhibition({ hallId: hall.id })).rejects.toMatchObject(
      getFieldError('hallId'),
    );
  });

  test('the status filter separates drafts', async ({ editor, catalog }) => {
    const { id, title } = await catalog.createExhibition({ published: false });
    await catalog.createExhibition({ title });

    expect(await getItems(editor, `/editor/exhibitions?status=draft&q=${title}`)).toMatchObject([
      { id },
    ]);
  });

  test('a follower of both the hall and the artist counts once', async ({
    editor,
    visitor,
    catalog,
  }) => {
    const hall = await catalog.createHall();
    const artist = await catalog.createArtist();
    await visitor.put('/follows', { targetType: 'hall', targetId: hall.id });
    await visitor.put('/follows', { targetType: 'artist', targetId: artist.id });

    const result = await editor.get(
      `/editor/follower-count?hallId=${hall.id}&artistIds=${artist.id}`,
    );

    expect(result).toEqual({ followerCount: 1 });
  });

  test('the address of a placed hall geocodes to its pin', async ({ editor, catalog }) => {
    const { address, lat, lng } = await catalog.createHall({
      address: `12 ${createUniqueName('Quay')}`,
    });

    const [bestResult] = await getItems(editor, `/geocode?address=${address}`);

    expect(bestResult).toMatchObject({ lat, lng, precision: 'address' });
  });
});

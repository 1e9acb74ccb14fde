import { screen, waitFor } from '@testing-library/react-native';

import {
  buildArtist,
  buildExhibition,
  buildFollow,
  buildHall,
} from '../../../dev/memory-api/factories';
import { renderEditorConsole } from '../../../dev/testing/editorConsole';
import { pickDate } from '../../../dev/testing/TestDateTimePicker';
import { pressMap } from '../../../dev/testing/TestMapView';
import type { Exhibition } from '../../api/types';

const ARTIST = buildArtist({ name: 'Mina Seo' });
const UNPLACED_HALL = { ...buildHall({ name: 'Unplaced Annex' }), lat: null, lng: null };
const DRAFT = { published: false, publishedAt: null };

async function renderExhibitionForm(overrides: Partial<Exhibition> = {}) {
  const exhibition = buildExhibition({
    title: 'Slow Orbit',
    artists: [{ id: ARTIST.id, name: ARTIST.name }],
    startDate: '2027-01-10',
    endDate: '2027-02-10',
    ...overrides,
  });
  const editor = await renderEditorConsole('Exhibitions', (api, userId) => {
    api.addExhibitions(exhibition);
    api.addHalls(UNPLACED_HALL);
    api.addFollows(userId, buildFollow({ targetType: 'artist', targetId: ARTIST.id }));
  });
  await editor.user.press(await screen.findByText('Slow Orbit'));
  await screen.findByLabelText('Title');
  return {
    ...editor,
    selectHall: async (name: RegExp) => {
      await editor.pressButton(/^Hall,/);
      await editor.pressControl('radio', name);
    },
    searchArtist: async (name: string) => {
      await editor.pressButton('Add artist');
      await editor.enterText('Search, or type a new name', name);
    },
    getStoredExhibitions: () => [...editor.api.database.exhibitions.values()],
  };
}

describe('validation', () => {
  test('shows that the end date must be on or after the start date', async () => {
    const editor = await renderExhibitionForm();
    await editor.pressButton(/^Start date/);

    await pickDate('2027-02-11');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'End date must be on or after the start date',
    );
  });

  test('shows that an exhibition needs an artist', async () => {
    const editor = await renderExhibitionForm();

    await editor.pressButton('Remove Mina Seo');

    expect(await screen.findByRole('alert')).toHaveTextContent('Add at least one artist');
  });

  test('shows that a published exhibition needs a hall with coordinates', async () => {
    const editor = await renderExhibitionForm();

    await editor.selectHall(/Unplaced Annex/);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The hall needs coordinates before you can publish',
    );
  });

  test('refuses a poster link that is not https', async () => {
    const editor = await renderExhibitionForm();

    await editor.enterText('Poster link', 'http://posters.test/orbit.jpg');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a link that starts with https://',
    );
  });
});

describe('publishing', () => {
  test('says how many followers will be told', async () => {
    await renderExhibitionForm(DRAFT);

    expect(await screen.findByText('1 follower will be told when you publish.')).toBeOnTheScreen();
  });

  test('is disabled, with the reason, for a hall without coordinates', async () => {
    const editor = await renderExhibitionForm(DRAFT);

    await editor.selectHall(/Unplaced Annex/);

    await screen.findByText('The hall needs coordinates before you can publish');
    expect(screen.getByRole('switch', { name: 'Publish' })).toBeDisabled();
  });

  test('is enabled once the hall’s pin has been placed', async () => {
    const editor = await renderExhibitionForm(DRAFT);
    await editor.selectHall(/Unplaced Annex/);
    await editor.pressButton('Place the hall’s pin');
    await screen.findByLabelText('Address');
    await pressMap({ lat: 37.58, lng: 126.98 });

    await editor.pressButton('Save hall');

    await waitFor(() => expect(screen.getByRole('switch', { name: 'Publish' })).toBeEnabled());
  });
});

describe('artists', () => {
  test('creates and selects an artist in the picker', async () => {
    const editor = await renderExhibitionForm();
    await editor.searchArtist('Jun Paik');

    await editor.user.press(
      await screen.findByRole('button', { name: 'Create “Jun Paik”', busy: false }),
    );

    expect(
      await screen.findByRole('button', { name: 'Done · Mina Seo, Jun Paik' }),
    ).toBeOnTheScreen();
  });

  test('warns before creating a duplicate name', async () => {
    const editor = await renderExhibitionForm();

    await editor.searchArtist('seo mina');

    expect(await screen.findByText('Mina Seo is already in the catalog')).toBeOnTheScreen();
  });
});

test('selects a hall that was created from the picker', async () => {
  const editor = await renderExhibitionForm(DRAFT);
  await editor.pressButton(/^Hall,/);
  await editor.pressButton('New hall');
  await editor.enterText('Name', 'Space Bukchon');
  await editor.enterText('Address', '1 Gallery Street');
  await editor.enterText('Region', 'Bukchon');

  await editor.pressButton('Save hall');

  expect(await screen.findByRole('button', { name: 'Hall, Space Bukchon' })).toBeOnTheScreen();
});

test('starts its own hours from the hall’s', async () => {
  const editor = await renderExhibitionForm();

  await editor.pressControl('switch', 'Its own opening hours');

  expect(screen.getAllByRole('button', { name: /opens 10:00$/ })).toHaveLength(7);
});

test('saves a duplicate as a separate draft', async () => {
  const editor = await renderExhibitionForm({ admissionText: 'Free' });
  await editor.pressButton('Duplicate');

  await editor.pressButton('Save draft');

  await waitFor(() =>
    expect(editor.getStoredExhibitions()).toMatchObject([
      { published: true },
      { title: 'Slow Orbit', admissionText: 'Free', published: false },
    ]),
  );
});

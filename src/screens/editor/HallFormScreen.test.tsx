import { screen, waitFor } from '@testing-library/react-native';

import { buildDistrict, buildHall } from '../../../dev/memory-api/factories';
import { renderEditorConsole } from '../../../dev/testing/editorConsole';
import { pickDate, pickTime } from '../../../dev/testing/TestDateTimePicker';
import { dragMarker, getMapProps, pressMap } from '../../../dev/testing/TestMapView';
import type { Hall } from '../../api/types';

const DISTRICT = buildDistrict({ label: 'Hannam', centerLat: 37.537, centerLng: 127.0005 });
const DISTRICT_CENTER = { lat: DISTRICT.centerLat, lng: DISTRICT.centerLng };
const DOOR = { lat: 37.5381, lng: 127.0012 };
const UNPLACED = { lat: null, lng: null };

async function renderHallForm(overrides: Partial<Hall> = {}) {
  const hall = { ...buildHall({ name: 'Gallery Onul' }), ...overrides };
  const editor = await renderEditorConsole('Halls', (api) => {
    api.addHalls(hall);
    api.addDistricts(DISTRICT);
  });
  await editor.pressButton(/Gallery Onul/);
  await screen.findByLabelText('Address');
  return {
    ...editor,
    locateAddress: async (address: string) => {
      await editor.enterText('Address', address);
      await editor.pressButton('Locate');
    },
    saveHall: async () => {
      await editor.pressButton('Save hall');
      await screen.findByText(/^Saved Gallery Onul/);
      return editor.api.database.halls.get(hall.id);
    },
  };
}

const getPinCoordinates = () => getMapProps().markers[0]?.coordinates;

describe('the pin', () => {
  test('goes to a coarse match, with a request for a correction', async () => {
    const editor = await renderHallForm(UNPLACED);

    await editor.locateAddress('5 Side Street, Hannam');

    await screen.findByText('Matched the district only. Drag the pin to the door.');
    expect(getPinCoordinates()).toEqual(DISTRICT_CENTER);
  });

  test('is saved where it was dragged to', async () => {
    const editor = await renderHallForm();

    await dragMarker(DOOR);

    expect(await editor.saveHall()).toMatchObject(DOOR);
  });

  test('stays where an editor placed it when Locate finds a match', async () => {
    const editor = await renderHallForm(DOOR);

    await editor.locateAddress('5 Side Street, Hannam');

    await screen.findByText('The pin hasn’t moved');
    expect(getPinCoordinates()).toEqual(DOOR);
  });

  test('stays where it was placed while Locate was in flight', async () => {
    const editor = await renderHallForm(UNPLACED);
    const releaseResponse = editor.api.holdResponses({ path: '/geocode' });
    await editor.locateAddress('5 Side Street, Hannam');
    await pressMap(DOOR);

    releaseResponse();

    await screen.findByRole('button', { name: 'Locate' });
    expect(getPinCoordinates()).toEqual(DOOR);
  });

  test('is confirmed when it is already at the match', async () => {
    const editor = await renderHallForm();

    await editor.pressButton('Locate');

    expect(await screen.findByText('The pin is already there')).toBeOnTheScreen();
  });

  test('moves to a match on request', async () => {
    const editor = await renderHallForm(DOOR);
    await editor.locateAddress('5 Side Street, Hannam');

    await editor.pressButton('Move pin to Hannam');

    await waitFor(() => expect(getPinCoordinates()).toEqual(DISTRICT_CENTER));
  });

  test('can be placed by a tap after an unknown address', async () => {
    const editor = await renderHallForm(UNPLACED);
    await editor.locateAddress('Nowhere');
    await screen.findByText('No match found');

    await pressMap(DOOR);

    expect(await editor.saveHall()).toMatchObject(DOOR);
  });

  test('can be placed by typing coordinates', async () => {
    const editor = await renderHallForm(UNPLACED);
    await editor.pressButton('Enter coordinates');
    await editor.enterText('Latitude, longitude', '40.748, -74.0045');

    await editor.pressButton('Place pin');

    expect(getPinCoordinates()).toEqual({ lat: 40.748, lng: -74.0045 });
  });
});

describe('hours', () => {
  test('shows that closing time must be after opening time', async () => {
    const editor = await renderHallForm();
    await editor.pressButton('Wednesday closes 18:00');

    await pickTime('09:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Closing time must be after opening time',
    );
  });

  test('saves midnight as a closing time of 24:00', async () => {
    const editor = await renderHallForm();
    await editor.pressButton('Friday closes 18:00');

    await pickTime('00:00');

    expect((await editor.saveHall())?.weeklyHours[5]).toEqual(['10:00', '24:00']);
  });

  test('copies the last edited day to all days', async () => {
    const editor = await renderHallForm();
    await editor.pressButton('Thursday opens 10:00');
    await pickTime('11:00');

    await editor.pressButton('copy to all days');

    expect(screen.getAllByRole('button', { name: /opens 11:00$/ })).toHaveLength(7);
  });

  test('saves every date of a closed range', async () => {
    const editor = await renderHallForm();
    await editor.pressButton('Add range');
    await editor.pressButton(/^First closed day/);
    await pickDate('2027-02-06');
    await editor.pressButton(/^Last closed day/);
    await pickDate('2027-02-08');

    await editor.pressButton('Add closed dates');

    expect((await editor.saveHall())?.closedDates).toEqual([
      '2027-02-06',
      '2027-02-07',
      '2027-02-08',
    ]);
  });

  test('saves special hours for a date', async () => {
    const editor = await renderHallForm();
    await editor.pressButton('Add special hours');
    await pickDate('2027-03-01');
    await editor.pressButton('1 Mar closes 18:00');

    await pickTime('21:00');

    expect((await editor.saveHall())?.specialHours).toEqual([
      { date: '2027-03-01', hours: ['10:00', '21:00'] },
    ]);
  });
});

test('fills the region from a suggested district', async () => {
  const editor = await renderHallForm();
  await editor.enterText('Region', 'han');

  await editor.pressButton('Use region Hannam');

  expect(screen.getByLabelText('Region')).toHaveDisplayValue('Hannam');
});

test('saves a time zone found by search', async () => {
  const editor = await renderHallForm();
  await editor.pressButton(/^Time zone/);
  await editor.enterText('Search by city', 'new york');

  await editor.pressControl('radio', /New York/);

  expect((await editor.saveHall())?.timeZone).toBe('America/New_York');
});

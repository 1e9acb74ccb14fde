import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { buildArtist } from '../../../../dev/memory-api/factories';
import { renderEditorConsole } from '../../../../dev/testing/editorConsole';

const ARTIST = buildArtist({ name: 'Mina Seo', bio: 'Paints.' });
const ARTIST_PATH = `/artists/${ARTIST.id}`;

async function renderEditedForm() {
  const editor = await renderEditorConsole('Artists', (api) => api.addArtists(ARTIST));
  await editor.pressButton(/Mina Seo/);
  await editor.enterText('Name', 'Mina Suh');
  return { ...editor, getStoredArtist: () => editor.api.database.artists.get(ARTIST.id) };
}

async function renderConflict(remoteChanges: { name?: string; bio?: string }) {
  const editor = await renderEditedForm();
  editor.api.addArtists({ ...ARTIST, ...remoteChanges, updatedAt: '2027-01-15T23:00:00.000Z' });
  await editor.pressButton('Save artist');
  await screen.findByRole('heading', { name: 'Changed by someone else' });
  return editor;
}

function waitForFormToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Biography')).not.toBeOnTheScreen());
}

describe('saving', () => {
  test('sends the version that the form was opened with', async () => {
    const editor = await renderEditedForm();

    await editor.pressButton('Save artist');

    await waitForFormToClose();
    expect(editor.api.requests.find(({ path }) => path === ARTIST_PATH)?.body).toMatchObject({
      expectedUpdatedAt: ARTIST.updatedAt,
    });
  });

  test('announces the first invalid field', async () => {
    const editor = await renderEditorConsole('Halls');
    await editor.pressButton('New hall');
    await editor.enterText('Name', 'Gallery Onul');

    await editor.pressButton('Save hall');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Not saved. Check address.',
      ),
    );
  });

  test('shows a field error from the server', async () => {
    const editor = await renderEditedForm();
    editor.api.failRequests({
      path: ARTIST_PATH,
      fault: { status: 400, fieldErrors: { bio: 'Contains a character that cannot be stored' } },
    });

    await editor.pressButton('Save artist');

    expect(
      await screen.findByRole('alert', { name: 'Contains a character that cannot be stored' }),
    ).toBeOnTheScreen();
  });

  test('keeps what was typed when there is no connection', async () => {
    const editor = await renderEditedForm();
    await editor.setDeviceState({ isConnected: false });

    await editor.pressButton('Save artist');

    await screen.findByText('Not saved');
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mina Suh');
  });

  test('does not report a conflict with its own save whose response was lost', async () => {
    const editor = await renderEditedForm();
    editor.api.failRequests({ path: ARTIST_PATH, count: 1, fault: 'lostResponse' });
    await editor.pressButton('Save artist');
    await screen.findByText('Not saved');

    await editor.pressButton('Save artist');

    expect(await screen.findByText('Saved Mina Suh')).toBeOnTheScreen();
  });
});

describe('after a 409', () => {
  test('keeps what was typed', async () => {
    const editor = await renderConflict({ name: 'M. Seo' });

    await editor.pressButton('Review first');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mina Suh');
  });

  test('names the fields that both editors changed', async () => {
    await renderConflict({ name: 'M. Seo' });

    expect(screen.getByText('You both changed: name')).toBeOnTheScreen();
  });

  test('saves without undoing the other editor’s fields', async () => {
    const editor = await renderConflict({ bio: 'Sculpts.' });

    await editor.pressButton('Save my changes');

    await waitFor(() =>
      expect(editor.getStoredArtist()).toMatchObject({ name: 'Mina Suh', bio: 'Sculpts.' }),
    );
  });

  test('still asks before leaving', async () => {
    const editor = await renderConflict({ bio: 'Sculpts.' });
    await editor.pressButton('Review first');

    await editor.pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('can take the other editor’s version', async () => {
    const editor = await renderConflict({ name: 'M. Seo' });

    await editor.pressButton('Discard mine and use theirs');

    expect(await screen.findByDisplayValue('M. Seo')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('closes an unchanged form without asking', async () => {
    const editor = await renderEditorConsole('Artists', (api) => api.addArtists(ARTIST));
    await editor.pressButton(/Mina Seo/);
    await screen.findByLabelText('Biography');

    await editor.pressButton('Back');

    await waitForFormToClose();
  });

  test('keeps the changes on "Keep editing"', async () => {
    const editor = await renderEditedForm();
    await editor.pressButton('Back');

    await editor.pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mina Suh');
  });

  test('closes without saving on "Discard"', async () => {
    const editor = await renderEditedForm();
    await editor.pressButton('Back');

    await editor.pressButton('Discard');

    await waitForFormToClose();
    expect(editor.getStoredArtist()).toEqual(ARTIST);
  });

  test('asks on the Android back key', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditedForm();

    await act(async () =>
      addListener.mock.calls.some(([, listener]) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
    );

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

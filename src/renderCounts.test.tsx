import { screen, waitFor } from '@testing-library/react-native';

import { buildExhibition, buildSavedExhibition } from '../dev/memory-api/factories';
import { renderApp, TODAY } from '../dev/testing/renderApp';
import { findButton } from '../dev/testing/routeFixtures';
import { Text } from './components/Text';

jest.mock('./components/Text', () => ({
  Text: jest.fn(jest.requireActual<{ Text: typeof Text }>('./components/Text').Text),
}));

const TITLE_PATTERN = /^Exhibition [A-Z]$/;
const STATUS_PATTERN = /^(Open \d|Ended$)/;

/** The distinct texts matching `pattern` that render during `action`. A row renders its title. */
async function recordRenderedTexts(pattern: RegExp, action: () => Promise<unknown>) {
  jest.mocked(Text).mockClear();
  await action();
  const texts = jest
    .mocked(Text)
    .mock.calls.map(([{ children }]) => children)
    .filter((children) => typeof children === 'string');
  return [...new Set(texts)].filter((text) => pattern.test(text));
}

/** A, B, C and D are saved in that order, latest first, and B ends today. E is not saved. */
async function openSavedTab() {
  const saves = ['A', 'B', 'C', 'D'].map((letter, index) =>
    buildSavedExhibition({
      savedAt: `2027-01-0${9 - index}T00:00:00.000Z`,
      exhibition: buildExhibition({
        title: `Exhibition ${letter}`,
        endDate: letter === 'B' ? TODAY : `2027-06-0${index + 1}`,
      }),
    }),
  );
  const app = await renderApp({
    signedInAs: {},
    time: `${TODAY}T12:00:00+09:00`,
    seed: (api, userId) => {
      api.addSaves(userId, ...saves);
      api.addExhibitions(buildExhibition({ title: 'Exhibition E' }));
    },
  });
  await app.user.press(await screen.findByRole('tab', { name: 'Saved' }));
  await findButton(/^Exhibition D/);
  return app;
}

test('a date change re-renders no row', async () => {
  const { user } = await openSavedTab();

  const titles = await recordRenderedTexts(TITLE_PATTERN, () =>
    user.press(screen.getByRole('radio', { name: 'Sunday 17 January' })),
  );

  expect(titles).toEqual([]);
});

test('a date change re-renders only the status tags that change', async () => {
  const { user } = await openSavedTab();

  const statuses = await recordRenderedTexts(STATUS_PATTERN, () =>
    user.press(screen.getByRole('radio', { name: 'Sunday 17 January' })),
  );

  expect(statuses).toEqual(['Ended']);
});

test('a save renders only the new row and the row that is no longer first', async () => {
  const { user, api, userId } = await openSavedTab();
  await user.press(await findButton('Search'));
  await user.paste(await screen.findByRole('searchbox'), 'Exhibition E');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Add / })).toHaveLength(1));

  const titles = await recordRenderedTexts(TITLE_PATTERN, async () => {
    await user.press(await findButton('Add Exhibition E'));
    await waitFor(() => expect(api.getAccount(userId).saves.size).toBe(5));
  });

  expect(titles.sort()).toEqual(['Exhibition A', 'Exhibition E']);
});

test('selecting a builder row re-renders only that row', async () => {
  const { user } = await openSavedTab();
  await user.press(await findButton('Plan this day'));
  const row = await screen.findByRole('checkbox', { name: /^Exhibition C/ });

  const titles = await recordRenderedTexts(TITLE_PATTERN, () => user.press(row));

  expect(titles).toEqual(['Exhibition C']);
});

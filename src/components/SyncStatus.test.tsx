import { screen } from '@testing-library/react-native';

import { buildExhibition } from '../../dev/memory-api/factories';
import { renderApp } from '../../dev/testing/renderApp';

test('shows a spinner during a slow refresh', async () => {
  await renderApp({ signedInAs: {}, seed: (api) => api.holdResponses({ path: '/saved' }) });

  expect(await screen.findByLabelText('Updating')).toBeOnTheScreen();
});

test('counts a write that the server keeps failing', async () => {
  const exhibition = buildExhibition();
  const { user } = await renderApp({
    signedInAs: {},
    link: `hallway://exhibition/${exhibition.id}`,
    seed: (api) => {
      api.addExhibitions(exhibition);
      api.failRequests({ method: 'PUT', path: '/saved', fault: { status: 500 } });
    },
  });

  await user.press(await screen.findByRole('button', { name: 'Add exhibition' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('updating · 1 change waiting')).toBeOnTheScreen();
});

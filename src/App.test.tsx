import { screen } from '@testing-library/react-native';

import { renderApp } from '../dev/testing/renderApp';

describe('App', () => {
  it('opens on the Home tab', async () => {
    await renderApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('loads the data of a signed-in user', async () => {
    const { api } = await renderApp({ signedInAs: {} });

    await screen.findByRole('tab', { name: 'Home' });

    expect(api.requests).toContainEqual(expect.objectContaining({ path: '/saved' }));
  });

  it('explains a link that leads nowhere', async () => {
    await renderApp({ link: 'hallway://unknown' });

    expect(await screen.findByText(/does not lead to anything/)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import type { Route } from '../../src/api/types';
import { buildRoute } from '../memory-api/factories';
import { renderApp, TODAY } from './renderApp';
import { findButton } from './routeFixtures';

/** Opens a route named "Saturday" from the Collection tab. It is today's, from 10:00. */
export async function openSavedRoute(
  overrides: Partial<Route>,
  options?: Parameters<typeof renderApp>[0],
) {
  const route = buildRoute({ name: 'Saturday', date: TODAY, ...overrides });
  const app = await renderApp({
    signedInAs: {},
    seed: (api, userId) => api.addRoutes(userId, route),
    ...options,
  });
  await app.user.press(await screen.findByRole('tab', { name: 'Collection' }));
  await app.user.press(await findButton(/^Saturday/));
  await screen.findByText('Estimated');
  return { ...app, route };
}

import { randomUUID } from 'node:crypto';

import { SignInCodesService } from '../../src/auth/sign-in-codes.service';
import { DistrictsService } from '../../src/districts/districts.service';
import { RoutesService } from '../../src/routes/routes.service';
import { SavedService } from '../../src/saved/saved.service';
import {
  createArtist,
  createExhibition,
  createHall,
  createRouteInput,
  SEOUL,
} from '../support/factories';
import { createFollower, toArtistTarget } from '../support/followers';
import { createEmail, type TestApplication } from '../support/test-application';

export const VISITED_AT = '2030-06-01T03:00:00Z';

export const DISTRICT_INPUT = {
  label: 'Samcheong',
  city: 'Seoul',
  centerLat: SEOUL.lat,
  centerLng: SEOUL.lng,
  zoom: 15,
  radiusMeters: 800,
};

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** One record of every kind. `owner` has a push token, follow, feed item, visit and route. */
export async function createFixture(api: TestApplication) {
  const hall = await createHall(api);
  const artist = await createArtist(api);
  const district = await api.get(DistrictsService).createDistrict(DISTRICT_INPUT);
  const owner = await createFollower(api, toArtistTarget(artist));
  const exhibition = await createExhibition(api, { hallId: hall.id, artistIds: [artist.id] });
  await api.get(SavedService).markVisited(owner.user.id, exhibition.id, VISITED_AT);
  const routeInput = createRouteInput([exhibition.id], { name: randomUUID() });
  const route = await api.get(RoutesService).createRoute(owner.user.id, routeInput);
  const email = createEmail();
  const signInCode = { email, code: await api.get(SignInCodesService).issueCode(email) };
  return { hall, artist, district, exhibition, owner, route, signInCode };
}

import { beforeAll, expect, it } from 'vitest';

import { ArtistsService } from '../src/artists/artists.service';
import { HallsService } from '../src/halls/halls.service';
import { createArtist, createExhibition, getIds } from './support/factories';
import { waitUntilQueryIsBlocked } from './support/locks';
import { useTestApplication } from './support/test-application';

const api = useTestApplication();
let token: string;

beforeAll(async () => {
  ({ token } = await api.signIn({ isEditor: true }));
});

/** Returns once the request waits for a lock of the caller's transaction. */
async function startBlockedPatch(path: string, changes: object) {
  const response = Promise.resolve(api.request('patch', path, token).send(changes));
  await waitUntilQueryIsBlocked(api.databaseUrl);
  return { response };
}

it('keeps both names when two artists of an exhibition are renamed at once', async () => {
  const artistIds = getIds([await createArtist(api), await createArtist(api)]);
  const { id } = await createExhibition(api, { artistIds });

  const { response } = await api.database.runInTransaction(async () => {
    await api.get(ArtistsService).updateArtist(artistIds[0], { name: 'Mina Seo' });
    return startBlockedPatch(`/artists/${artistIds[1]}`, { name: 'Jun Park' });
  });
  await response;

  const { body } = await api.request('get', `/exhibitions/${id}`).expect(200);
  expect(body.artists).toMatchObject([{ name: 'Mina Seo' }, { name: 'Jun Park' }]);
});

it('does not deadlock when an exhibition is edited while its hall is renamed', async () => {
  const { id, hallId } = await createExhibition(api);

  const { response } = await api.database.runInTransaction(async () => {
    await api.database.query('SELECT FROM hall WHERE id = $1 FOR NO KEY UPDATE', [hallId]);
    const edit = await startBlockedPatch(`/exhibitions/${id}`, { title: 'Low Tide' });
    await api.get(HallsService).updateHall(hallId, { name: 'Gallery Dam' });
    return edit;
  });

  expect((await response).status).toBe(200);
});

import { TOKEN_STORAGE_KEY } from '../../../dev/fakes/fakeStorage';
import {
  buildExhibition,
  buildFollow,
  buildRoute,
  buildSavedExhibition,
} from '../../../dev/memory-api/factories';
import {
  advanceTime,
  createTestPhone,
  launchAsGuest,
  launchSignedIn,
  VISITOR_EMAIL,
} from '../../../dev/testing/testPhone';
import { accountApi } from '../../api/accountApi';
import { catalogApi } from '../../api/catalogApi';
import { searchRecorded, themePreferenceChanged } from '../preferences/preferencesSlice';
import { selectPendingWriteCount, selectSavedExhibitions } from '../userData/selectors';
import { syncUserData } from '../userData/syncThunks';
import { followTarget, saveExhibition } from '../userData/writeThunks';
import {
  gatedWriteDiscarded,
  selectGatedWriteSubject,
  selectIsSignedIn,
  selectUser,
} from './sessionSlice';
import { deleteAccount, signIn, signOut } from './sessionThunks';

const OTHER_USER = { email: 'other@example.com' };
const exhibition = buildExhibition({ title: 'Slow Light' });

async function launchAfterExpiredSave() {
  const phone = await launchSignedIn();
  phone.api.addExhibitions(exhibition);
  phone.api.revokeSessions();
  phone.dispatch(saveExhibition(exhibition));
  await advanceTime();
  return phone;
}

describe('signing in', () => {
  test('the emailed code starts a session that survives a restart', async () => {
    const phone = await launchAsGuest();
    await phone.dispatch(accountApi.endpoints.requestCode.initiate({ email: VISITOR_EMAIL }));

    await phone.dispatch(
      signIn({ email: VISITOR_EMAIL, code: phone.api.getSignInCode(VISITOR_EMAIL) }),
    );
    await advanceTime();
    await phone.launchApp();

    expect(phone.select(selectUser)?.email).toBe(VISITOR_EMAIL);
  });

  test('a keychain token that outlived a reinstall is removed', async () => {
    const phone = createTestPhone(new Map([[TOKEN_STORAGE_KEY, 'user-id:token']]));

    await phone.launchApp();

    expect(phone.select(selectIsSignedIn)).toBe(false);
    expect(phone.storedItems.has(TOKEN_STORAGE_KEY)).toBe(false);
  });

  test('a late response from an earlier sign-in is ignored', async () => {
    const phone = await launchSignedIn();
    phone.api.addSaves(phone.userId, buildSavedExhibition());
    const releaseResponse = phone.api.holdResponses({ path: '/saved', count: 1 });
    void phone.dispatch(syncUserData());
    await advanceTime();
    await phone.signIn(OTHER_USER);

    releaseResponse();
    await advanceTime();

    expect(phone.select(selectSavedExhibitions)).toEqual([]);
  });

  test('a late 401 from an earlier sign-in does not end the new session', async () => {
    const phone = await launchSignedIn();
    phone.api.revokeSessions();
    const releaseResponses = phone.api.holdResponses();
    void phone.dispatch(syncUserData());
    await advanceTime();
    await phone.signIn();

    releaseResponses();
    await advanceTime();

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });
});

describe('the guest gate', () => {
  test('holds a guest’s write and names its subject', async () => {
    const phone = await launchAsGuest();

    const result = phone.dispatch(followTarget(buildFollow({ name: 'Mira Seo' })));

    expect(result).toBe('signInRequired');
    expect(phone.select(selectGatedWriteSubject)).toEqual({ action: 'follow', title: 'Mira Seo' });
  });

  test('resumes the write once after sign-in', async () => {
    const phone = await launchAsGuest();
    phone.api.addExhibitions(exhibition);
    phone.dispatch(saveExhibition(exhibition));

    await phone.signIn();
    await phone.signIn(OTHER_USER);

    expect(phone.getWriteRequests()).toEqual([`PUT /saved/${exhibition.id}`]);
  });

  test('discards the write on cancel', async () => {
    const phone = await launchAsGuest();
    phone.dispatch(saveExhibition(exhibition));

    phone.dispatch(gatedWriteDiscarded());
    await phone.signIn();

    expect(phone.getWriteRequests()).toEqual([]);
  });
});

describe('a 401', () => {
  test('signs the user out', async () => {
    const phone = await launchAfterExpiredSave();

    expect(phone.select(selectIsSignedIn)).toBe(false);
  });

  test('is ignored by a store that has stopped', async () => {
    const phone = await launchSignedIn();
    phone.api.failRequests({ count: 1, fault: { status: 401 } });
    const releaseResponse = phone.api.holdResponses({ count: 1 });
    void phone.dispatch(syncUserData());
    await advanceTime();
    await phone.launchApp();

    releaseResponse();
    await advanceTime();

    expect(phone.device.getState().pushToken).not.toBeNull();
  });

  test('keeps the queue for the same account’s next sign-in', async () => {
    const phone = await launchAfterExpiredSave();

    await phone.signIn();

    expect(phone.account.saves.has(exhibition.id)).toBe(true);
  });

  test('does not show or replay the queue for another account', async () => {
    const phone = await launchAfterExpiredSave();

    const otherUserId = await phone.signIn(OTHER_USER);

    expect(phone.select(selectPendingWriteCount)).toBe(0);
    expect(phone.api.getAccount(otherUserId).saves.size).toBe(0);
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const phone = await launchSignedIn();

    await phone.dispatch(signOut());

    expect(phone.api.database.sessions.size).toBe(0);
  });

  test('removes the cached lists, searches and viewed exhibitions from the device', async () => {
    const phone = await launchSignedIn();
    phone.api.addSaves(phone.userId, buildSavedExhibition({ exhibition }));
    await phone.dispatch(syncUserData());
    await phone.dispatch(catalogApi.endpoints.getExhibition.initiate(exhibition.id));
    phone.dispatch(searchRecorded('Slow Light'));

    await phone.dispatch(signOut());

    expect([...phone.storedItems.values()].join()).not.toContain('Slow Light');
  });
});

describe('deleting the account', () => {
  test('leaves nothing on the device', async () => {
    const phone = await launchSignedIn();
    phone.api.addRoutes(phone.userId, buildRoute());
    await phone.dispatch(syncUserData());
    phone.dispatch(themePreferenceChanged('dark'));
    phone.api.failRequests({ method: 'PUT', fault: { status: 500 } });
    phone.dispatch(saveExhibition(exhibition));

    await phone.dispatch(deleteAccount());

    expect([...phone.storedItems.keys()]).toEqual([]);
  });

  test('needs a connection and is not queued', async () => {
    const phone = await launchSignedIn();
    await phone.setConnected(false);

    await expect(phone.dispatch(deleteAccount())).rejects.toThrow('needs a connection');

    expect(phone.select(selectIsSignedIn)).toBe(true);
    expect(phone.select(selectPendingWriteCount)).toBe(0);
  });
});

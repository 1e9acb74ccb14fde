import type { Session } from '../../api/types';
import { showToast } from '../../lib/toast';
import type { KeyValueStorage, TokenStorage } from '../../services/services';
import type { RootState } from '../store';
import {
  type AccountState,
  type AccountStorage,
  createAccountStorage,
  EMPTY_CACHE,
} from './accountStorage';
import { createDeviceStorage, type DeviceState } from './deviceStorage';
import { createSessionStorage } from './sessionStorage';

export const STORAGE_WRITE_MESSAGE =
  'Couldn’t save to this phone. Free up some space so your changes aren’t lost.';
export const UNREADABLE_QUEUE_MESSAGE =
  'Some changes made offline couldn’t be read, so they haven’t been sent.';

/** Operations run one at a time, in call order. None rejects: a failed write shows a toast. */
export interface Persistence {
  loadDevice: () => Promise<DeviceState>;
  loadSession: () => Promise<Session | null>;
  /** Loads an account's state and makes that account the target of `saveState`. */
  openAccount: (userId: string) => Promise<AccountState>;
  /** Writes the parts of `state` that differ from what is stored. */
  saveState: (state: RootState) => Promise<void>;
  /** Removes the open account's cache. Its queue and walk remain. */
  closeAccount: () => Promise<void>;
  removeAccount: (userId: string) => Promise<void>;
}

type WriteStep = () => Promise<void>;

async function loadAccount(account: AccountStorage): Promise<AccountState> {
  const [cache, queue, walk] = await Promise.all([
    account.cache.load(),
    account.queue.load(),
    account.walk.load(),
  ]);
  if (queue.hasUnreadableWrites) showToast({ message: UNREADABLE_QUEUE_MESSAGE, isError: true });
  return { ...cache, pendingWrites: queue.writes, walk };
}

function getAccountSteps(
  account: AccountStorage | null,
  { userData, walk }: RootState,
): WriteStep[] {
  if (!account || account.userId !== userData.userId) return [];
  return [
    // The cache goes first, so that a confirmed write is always stored in one of the two.
    () => account.cache.save(userData),
    () => account.queue.save(userData.pendingWrites),
    () => account.walk.save(walk),
  ];
}

function createOperationQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isFailing = false;

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result;
    return result;
  }

  /** A failed step does not stop the later ones. Consecutive failures show one toast. */
  function runWriteSteps(getSteps: () => WriteStep[]): Promise<void> {
    return runInOrder(async () => {
      let hasFailed = false;
      for (const step of getSteps()) {
        try {
          await step();
        } catch {
          hasFailed = true;
        }
      }
      if (hasFailed && !isFailing) showToast({ message: STORAGE_WRITE_MESSAGE, isError: true });
      isFailing = hasFailed;
    });
  }

  return { runInOrder, runWriteSteps };
}

export function createPersistence(
  storage: KeyValueStorage,
  tokenStorage: TokenStorage,
): Persistence {
  const { runInOrder, runWriteSteps } = createOperationQueue();
  const deviceStorage = createDeviceStorage(storage);
  const sessionStorage = createSessionStorage(storage, tokenStorage);
  let openedAccount: AccountStorage | null = null;

  return {
    loadDevice: () => runInOrder(deviceStorage.load),
    loadSession: () => runInOrder(sessionStorage.load),
    openAccount: (userId) =>
      runInOrder(() => {
        openedAccount = createAccountStorage(storage, userId);
        return loadAccount(openedAccount);
      }),
    saveState: (state) =>
      runWriteSteps(() => [
        () => sessionStorage.save(state.session.token, state.session.user),
        ...getAccountSteps(openedAccount, state),
        () => deviceStorage.save(state),
      ]),
    closeAccount: () =>
      runWriteSteps(() => {
        const account = openedAccount;
        openedAccount = null;
        return account ? [() => account.cache.save(EMPTY_CACHE)] : [];
      }),
    removeAccount: (userId) =>
      runWriteSteps(() => {
        const { cache, queue, walk } = createAccountStorage(storage, userId);
        return [() => cache.save(EMPTY_CACHE), queue.remove, () => walk.save(null)];
      }),
  };
}

// The actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

import type { Session, User } from '../../api/types';
import type { AccountState } from '../persistence/accountStorage';
import type { DeviceState } from '../persistence/deviceStorage';

/** A session with the state that this device holds for its account. */
export interface RestoredSession extends Session {
  account: AccountState;
}

export const storeHydrated = createAction<DeviceState>('session/storeHydrated');
export const sessionStarted = createAction<RestoredSession>('session/sessionStarted');
export const sessionEnded = createAction('session/sessionEnded');
export const accountDeleted = createAction('session/accountDeleted');
export const userUpdated = createAction<User>('session/userUpdated');

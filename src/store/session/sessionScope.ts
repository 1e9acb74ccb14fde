import type { AppThunk } from '../store';
import { selectToken } from './sessionSlice';

export interface SessionScope {
  token: string;
  /** False once that session has ended or the store has stopped. Check it after each `await`. */
  isActive: () => boolean;
}

/** Binds asynchronous work to the current sign-in. Returns null for a guest. */
export function getSessionScope(): AppThunk<SessionScope | null> {
  return (_dispatch, getState, context) => {
    const token = selectToken(getState());
    if (token === null) return null;
    return { token, isActive: () => context.isRunning && selectToken(getState()) === token };
  };
}

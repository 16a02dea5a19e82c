import { api, type UserResponse } from '@/services/api/generated';
import type { AppThunk } from './createStore';
import { sessionEnded, sessionStarted, tokenLoaded } from './sessionSlice';

/** Resolves once the session holds the caller's current studios. */
export const reloadStudios = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(api.util.getRunningQueryThunk('listStudios', undefined));
  const options = { subscribe: false, forceRefetch: true };
  await dispatch(api.endpoints.listStudios.initiate(undefined, options)).unwrap();
};

/** Stores nothing unless the account's studios could be loaded too. */
export const startSession =
  ({ token, user }: { token: string; user: UserResponse }): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { tokenStorage }) => {
    dispatch(tokenLoaded(token));
    try {
      await dispatch(reloadStudios());
      await tokenStorage.writeToken(token);
    } catch (error) {
      dispatch(tokenLoaded(null));
      throw error;
    }
    dispatch(sessionStarted(user));
  };

/** Forgets the account on this device: its token, its whole cache and its files. */
export const endSession =
  ({ hasExpired = false } = {}): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { files, tokenStorage }) => {
    dispatch(sessionEnded({ hasExpired }));
    dispatch(api.util.resetApiState());
    await tokenStorage.deleteToken();
    files.deleteSharedFiles();
  };

/** Runs at launch. A token without an account, or the reverse, is left by a reinstall or restore. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tokenStorage }) => {
    const token = await tokenStorage.readToken();
    if (token && getState().session.user) dispatch(tokenLoaded(token));
    else await dispatch(endSession());
  };

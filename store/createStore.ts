import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Adapters } from '@/services/adapters/types';
import { sessionTokenRejected } from '@/services/api/actions';
import { api } from '@/services/api/generated';
import { cachePersistConfig } from './cachePersistence';
import { connectionSlice } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { startRevalidation } from './revalidation';
import { sessionSlice } from './sessionSlice';
import { endSession, restoreSession } from './sessionThunks';

function createRootReducer() {
  return combineReducers({
    api: persistReducer(cachePersistConfig, api.reducer),
    connection: connectionSlice.reducer,
    preferences: persistReducer(
      { key: 'preferences', storage: AsyncStorage },
      preferencesSlice.reducer,
    ),
    session: persistReducer(
      { key: 'session', storage: AsyncStorage, blacklist: ['token', 'hasExpired'] },
      sessionSlice.reducer,
    ),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Adapters, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Adapters, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch>;

/** `restored` resolves once the cache and the session have been read from the device. */
export function createStore(adapters: Adapters) {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const rehydrated = new Promise<void>((resolve) => {
    const persistor = persistStore(store, null, resolve);
    // A sign-out overwrites the stored cache at once, without the usual throttle.
    listeners.startListening({
      actionCreator: api.util.resetApiState,
      effect: () => persistor.flush(),
    });
  });

  startRevalidation(listeners.startListening);
  listeners.startListening({
    actionCreator: sessionTokenRejected,
    effect: (_action, { dispatch }) => dispatch(endSession({ hasExpired: true })),
  });

  return { store, restored: rehydrated.then(() => store.dispatch(restoreSession())) };
}

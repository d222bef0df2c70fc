import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { authSlice } from './authSlice';
import { preferencesSlice } from './preferencesSlice';
import { workspaceSlice } from './workspaceSlice';

export const STATE_STORAGE_KEY = 'halba.state';

const slicesReducer = combineSlices(authSlice, workspaceSlice, preferencesSlice);
export type RootState = ReturnType<typeof slicesReducer>;

const stateRestored = createAction<Partial<RootState> | undefined>('stateRestored');

export const store = configureStore({
  reducer: (state: RootState | undefined, action: UnknownAction) =>
    slicesReducer(stateRestored.match(action) ? action.payload : state, action),
});

store.subscribe(() => {
  // After a failed write the state stays valid in memory, and the next change writes it again.
  AsyncStorage.setItem(STATE_STORAGE_KEY, JSON.stringify(store.getState())).catch(() => undefined);
});

/** Replaces the state with the persisted one, or with the initial one if none can be read. */
export async function restoreState(): Promise<void> {
  const persistedState = await AsyncStorage.getItem(STATE_STORAGE_KEY)
    .then((json) => (json ? (JSON.parse(json) as Partial<RootState>) : undefined))
    .catch(() => undefined);
  store.dispatch(stateRestored(persistedState));
}

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

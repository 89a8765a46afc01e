import {configureStore} from '@reduxjs/toolkit';
import {api} from './api';
import {rootReducer} from './rootReducer';
import type {AppStore, RootState, ThunkServices} from './storeTypes';

export function createStore(
  services: ThunkServices,
  preloadedState: Partial<RootState>,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: services}}).concat(
        api.middleware,
      ),
  });
}

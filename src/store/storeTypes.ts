import type {Database} from '@nozbe/watermelondb';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {ErrorReporter} from '../errors/createErrorReporter';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import type {rootReducer} from './rootReducer';

/** The third argument of every thunk. */
export interface ThunkServices {
  apiUrl: string;
  database: Database;
  platform: PlatformAdapters;
  reportUnexpectedError: ErrorReporter;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

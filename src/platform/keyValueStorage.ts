import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** Outlives a sign-out. */
export const deviceStorage = createAsyncStorage('device');

/** Holds caches of the signed-in account, and is cleared with its database. */
export const accountStorage = createAsyncStorage('account');

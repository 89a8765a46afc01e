import NetInfo from '@react-native-community/netinfo';
import {setupListeners} from '@reduxjs/toolkit/query/react';
import type {AppDispatch} from './storeTypes';
import {connectivityChanged} from './syncSlice';

export function trackConnectivity(dispatch: AppDispatch): void {
  // The default reachability check would contact a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  setupListeners(dispatch, (_, {onOnline, onOffline}) =>
    NetInfo.addEventListener(({isConnected}) => {
      const isOnline = isConnected !== false;
      dispatch(connectivityChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    }),
  );
}

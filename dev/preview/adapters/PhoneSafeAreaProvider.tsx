import type {PropsWithChildren, ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const PHONE_INSETS = {top: 47, right: 0, bottom: 26, left: 0};

/** Reserves the space of a phone's status bar and home indicator. */
export function PhoneSafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {width, height} = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

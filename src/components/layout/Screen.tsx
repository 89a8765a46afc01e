import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {ScreenFooter} from './ScreenFooter';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

export interface ScreenLayoutProps extends PropsWithChildren<ScreenHeaderProps> {
  footer?: ReactNode;
}

/** A stack screen whose children fill the space between header and footer, above the keyboard. */
export function Screen({
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>{children}</View>
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardAvoidingView>
  );
}

/** A `Screen` whose children scroll inside the screen gutter. */
export function ScrollScreen({
  children,
  ...screenProps
}: ScreenLayoutProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: 24,
  },
});

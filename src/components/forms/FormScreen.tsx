import type {ReactElement, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_GUTTER} from '../../theme/metrics';
import type {ScreenLayoutProps} from '../layout/Screen';
import {ScreenFooter} from '../layout/ScreenFooter';
import {ScreenHeader} from '../layout/ScreenHeader';

/** Keeps the footer and two suggestions visible between the focused input and the keyboard. */
const FOCUSED_INPUT_CLEARANCE = 210;

interface FormScreenProps extends ScreenLayoutProps {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolls the focused input into view and lifts the footer above the keyboard. */
export function FormScreen({
  footer,
  scrollRef,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    gap: 16,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 4,
    paddingBottom: 96,
  },
});

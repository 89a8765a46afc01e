import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MOTION_DURATION_MS, RADII, SCREEN_GUTTER} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';

const ENTRY_OFFSET = 120;
const DISMISS_DRAG_DISTANCE = 80;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Stays below the scrolling children. */
  footer?: ReactNode;
  children?: ReactNode;
  onClose: () => void;
}

export function SheetPanel({
  title,
  subtitle,
  footer,
  children,
  onClose,
}: SheetPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));
  useEffect(
    () => offsetY.set(withTiming(0, {duration: MOTION_DURATION_MS})),
    [offsetY],
  );

  const dragGesture = Gesture.Pan()
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });

  // A modal is a separate window on Android, so it needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, {paddingTop: insets.top + 12}]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {paddingBottom: insets.bottom + 8},
            offsetStyle,
          ]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="subheading" numberOfLines={3}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSubtle">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: RADII.ticket,
    borderTopRightRadius: RADII.ticket,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
  header: {gap: 4, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 12},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 12,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: {gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingBottom: 8},
  footer: {gap: 10, paddingHorizontal: SCREEN_GUTTER, paddingTop: 12},
}));

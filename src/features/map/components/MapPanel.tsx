import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useHardwareBack} from '../../../components/useHardwareBack';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MOTION_DURATION_MS, RADII} from '../../../theme/metrics';

const SNAP_DRAG_DISTANCE = 60;

export interface MapPanelHeights {
  collapsed: number;
  expanded: number;
}

interface MapPanelProps {
  /** Drags the panel. */
  header: ReactNode;
  heights: MapPanelHeights;
  /** Replaces `onClose` for Android's back button. */
  onBack?: () => void;
  onClose: () => void;
}

/** A bottom sheet that, unlike `Sheet`, leaves the map above it usable. */
export function MapPanel({
  header,
  heights: {collapsed, expanded},
  onBack,
  onClose,
  children,
}: PropsWithChildren<MapPanelProps>): ReactElement {
  const styles = useStyles();
  const height = useSharedValue(collapsed - SNAP_DRAG_DISTANCE);
  const heightStyle = useAnimatedStyle(() => ({height: height.get()}));
  useEffect(
    () => height.set(withTiming(collapsed, {duration: MOTION_DURATION_MS})),
    [height, collapsed],
  );

  useHardwareBack(onBack ?? onClose);

  const dragGesture = Gesture.Pan()
    .onChange(event =>
      height.set(clamp(height.get() - event.changeY, 0, expanded)),
    )
    .onEnd(event => {
      if (height.get() < collapsed - SNAP_DRAG_DISTANCE) scheduleOnRN(onClose);
      else
        height.set(withTiming(event.translationY < 0 ? expanded : collapsed));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, heightStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    position: 'absolute',
    left: -1,
    right: -1,
    bottom: -1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: RADII.ticket,
    borderTopRightRadius: RADII.ticket,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
}));

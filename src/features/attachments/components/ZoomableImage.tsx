import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** By default Android decodes a local image at the view's size, which blurs under zoom. */
const ANDROID_DECODE_PROPS = {
  resizeMethod: 'resize',
  resizeMultiplier: DOUBLE_TAP_SCALE,
} as const;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the frame's centre. */
type Zoom = {scale: number; x: number; y: number};

function keepInFrame({scale, x, y}: Zoom, frame: Size): Zoom {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

/** The part of the image under `point` stays there. */
function scaleAroundPoint(
  zoom: Zoom,
  requestedScale: number,
  point: {x: number; y: number},
  frame: Size,
): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (point.x - frame.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (point.y - frame.height / 2) * (1 - ratio);
  return keepInFrame({scale, x, y}, frame);
}

export interface ZoomProps {
  frame: Size;
  /** While false, a drag goes to the parent's scroll view. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomableImageProps extends ZoomProps {
  uri: string;
  label: string;
  /** For a ticket, which can be black on transparent. */
  isOnWhite: boolean;
  onError: () => void;
}

export function ZoomableImage({
  uri,
  label,
  isOnWhite,
  frame,
  isZoomed,
  onZoomChange,
  onError,
}: ZoomableImageProps): ReactElement {
  const {colors} = useTheme();
  const zoom = useSharedValue<Zoom>({scale: 1, x: 0, y: 0});
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const pinchGesture = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({scaleChange, focalX: x, focalY: y}) => {
      const scale = zoom.get().scale * scaleChange;
      zoom.set(scaleAroundPoint(zoom.get(), scale, {x, y}, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const panGesture = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      zoom.set(keepInFrame({scale, x: x + changeX, y: y + changeY}, frame));
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(point => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const target = scaleAroundPoint(zoom.get(), scale, point, frame);
      zoom.set(withTiming(target, {duration: MOTION_DURATION_MS}));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(
        pinchGesture,
        panGesture,
        doubleTapGesture,
      )}>
      <View
        collapsable={false}
        style={[
          styles.frame,
          isOnWhite && {backgroundColor: colors.artworkLight},
        ]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            accessibilityIgnoresInvertColors
            source={{uri}}
            resizeMode="contain"
            {...ANDROID_DECODE_PROPS}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});

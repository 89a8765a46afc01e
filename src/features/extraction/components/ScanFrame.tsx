import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {TicketFan} from '../../../components/artwork/TicketFan';
import {Card} from '../../../components/primitives/Card';
import type {TicketFile} from '../../../routes';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {TicketPreview} from './TicketPreview';

const SWEEP_DURATION_MS = 1_400;
const FRAME_INSET = 16;

const CORNERS = [
  {top: FRAME_INSET, left: FRAME_INSET},
  {top: FRAME_INSET, right: FRAME_INSET},
  {bottom: FRAME_INSET, right: FRAME_INSET},
  {bottom: FRAME_INSET, left: FRAME_INSET},
].map((position, index) => ({
  ...position,
  transform: [{rotate: `${90 * index}deg`}],
}));

function SweepLine(): ReactElement {
  const styles = useStyles();
  const topPercent = useSharedValue(10);
  const sweepStyle = useAnimatedStyle(() => ({top: `${topPercent.get()}%`}));
  useEffect(
    () =>
      topPercent.set(
        withRepeat(withTiming(90, {duration: SWEEP_DURATION_MS}), -1, true),
      ),
    [topPercent],
  );
  return <Animated.View style={[styles.sweepLine, sweepStyle]} />;
}

/** A viewfinder around an illustration, or around the file to read. */
export function ScanFrame({
  file,
  isReading,
}: {
  file?: TicketFile;
  isReading: boolean;
}): ReactElement {
  const {t} = useTranslation('extraction');
  const styles = useStyles();
  return (
    <Card style={styles.frame}>
      {file === undefined ? (
        <View style={styles.illustration}>
          <TicketFan />
        </View>
      ) : (
        <View
          accessible
          role={isReading ? 'progressbar' : 'img'}
          aria-label={t('scan.preview')}
          style={styles.preview}>
          <TicketPreview file={file} />
          {isReading && <SweepLine />}
        </View>
      )}
      {CORNERS.map((position, index) => (
        <View key={index} style={[styles.corner, position]} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    justifyContent: 'center',
    marginTop: 4,
    padding: 28,
    overflow: 'hidden',
    borderRadius: RADII.ticket,
  },
  illustration: {transform: [{scale: 0.82}]},
  preview: {flex: 1},
  corner: {
    position: 'absolute',
    width: 34,
    height: 34,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.thumbnail,
    borderColor: colors.accent,
  },
  sweepLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
    boxShadow: `0 0 14px 3px ${colors.accent}`,
  },
}));

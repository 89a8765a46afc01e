import {clamp} from 'es-toolkit';
import {memo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type GestureResponderEvent} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {formatShortYear} from '../../../i18n/formatShortYear';
import {usePlatform} from '../../../platform/PlatformContext';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../../theme/metrics';

const TRACK_WIDTH = 30;
const MAX_YEAR_HEIGHT = 40;
const MIN_LABEL_HEIGHT = 22;

const YearLabel = memo(function YearLabel({
  year,
  top,
  isCurrent,
}: {
  year: number;
  top: number;
  isCurrent: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.label, isCurrent && styles.thumb, {top}]}>
      <AppText
        variant="stubCaption"
        color={isCurrent ? 'artworkShadow' : 'textSubtle'}
        allowFontScaling={false}>
        {formatShortYear(year)}
      </AppText>
    </View>
  );
});

interface YearScrubberProps {
  /** Newest first. */
  years: number[];
  currentYear: number | undefined;
  onSelect: (year: number) => void;
}

/** One drag target down the right edge. A touch selects the year beside it. */
export function YearScrubber({
  years,
  currentYear,
  onSelect,
}: YearScrubberProps): ReactElement {
  const {t} = useTranslation('diary');
  const styles = useStyles();
  const {haptics} = usePlatform();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const dragRef = useRef({targetPageY: 0, index: -1});
  const currentIndex = Math.max(
    0,
    years.findIndex(year => year === currentYear),
  );
  const yearHeight = Math.min(
    MAX_YEAR_HEIGHT,
    (availableHeight - TRACK_WIDTH) / (years.length - 1),
  );
  const labelInterval = Math.ceil(MIN_LABEL_HEIGHT / yearHeight);

  function selectIndex(index: number): void {
    const year = years[index];
    if (year === undefined) return;
    haptics.playSelection();
    onSelect(year);
  }

  function followDrag({nativeEvent}: GestureResponderEvent): void {
    const y = nativeEvent.pageY - dragRef.current.targetPageY - TRACK_WIDTH / 2;
    const index = clamp(Math.round(y / yearHeight), 0, years.length - 1);
    if (index === dragRef.current.index) return;
    dragRef.current.index = index;
    selectIndex(index);
  }

  // On Android, `locationY` refers to another view once the touch leaves this one.
  function startDrag(event: GestureResponderEvent): void {
    const {pageY, locationY} = event.nativeEvent;
    dragRef.current = {targetPageY: pageY - locationY, index: -1};
    followDrag(event);
  }

  function renderLabel(year: number, index: number): ReactElement | null {
    const isCurrent = index === currentIndex;
    const isClear =
      index % labelInterval === 0 &&
      Math.abs(index - currentIndex) >= labelInterval;
    if (!isCurrent && !isClear) return null;
    return (
      <YearLabel
        key={year}
        year={year}
        top={index * yearHeight}
        isCurrent={isCurrent}
      />
    );
  }

  return (
    <View
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.column}>
      <View
        accessible
        role="slider"
        aria-label={t('scrubber')}
        aria-valuemin={years.at(-1)}
        aria-valuemax={years[0]}
        aria-valuenow={years[currentIndex]}
        aria-valuetext={String(years[currentIndex])}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(
            currentIndex + (nativeEvent.actionName === 'increment' ? -1 : 1),
          )
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={followDrag}
        style={styles.target}>
        <View
          aria-hidden
          style={[
            styles.track,
            {height: (years.length - 1) * yearHeight + TRACK_WIDTH},
          ]}>
          {years.map(renderLabel)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    position: 'absolute',
    top: 54,
    right: 0,
    bottom: 8,
    pointerEvents: 'box-none',
  },
  target: {width: MIN_TOUCH_SIZE, alignItems: 'flex-end', paddingRight: 5},
  track: {
    width: TRACK_WIDTH,
    borderRadius: RADII.round,
    backgroundColor: colors.sheet,
    pointerEvents: 'none',
  },
  label: {
    position: 'absolute',
    width: TRACK_WIDTH,
    height: TRACK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {borderRadius: RADII.round, backgroundColor: colors.emphasisFill},
}));

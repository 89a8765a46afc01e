import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../primitives/AppText';

const NOTCH_SIZE = 24;

/** A ticket: `top`, a perforation with two notches, then the stub with the children. */
export function TicketCard({
  top,
  children,
}: PropsWithChildren<{top: ReactNode}>): ReactElement {
  const styles = useStyles();
  const {colors, isHighContrast} = useTheme();
  const outlineStyle = isHighContrast && styles.outlined;
  return (
    <View style={[styles.ticket, outlineStyle]}>
      {top}
      <View aria-hidden style={styles.perforation}>
        <Svg width="100%" height={2}>
          <Line
            x1="0"
            y1="1"
            x2="100%"
            y2="1"
            stroke={colors.outline}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
        <View style={[styles.notch, styles.leftNotch, outlineStyle]} />
        <View style={[styles.notch, styles.rightNotch, outlineStyle]} />
      </View>
      <View style={styles.stub}>{children}</View>
    </View>
  );
}

/** Labelled monospace values, spread across a ticket, or in two columns if one line is too short. */
export function TicketValues({
  values,
}: {
  values: {label: string; value: string}[];
}): ReactElement {
  const styles = useStyles();
  const [hasWrapped, setHasWrapped] = useState(false);
  return (
    <View style={styles.values}>
      {values.map(({label, value}) => (
        <View
          key={label}
          accessible
          onLayout={event =>
            event.nativeEvent.layout.y > 0 && setHasWrapped(true)
          }
          style={[styles.value, hasWrapped && styles.column]}>
          <AppText variant="overline" color="textSubtle">
            {label}
          </AppText>
          <AppText variant="mono" style={styles.valueText}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  ticket: {
    overflow: 'hidden',
    borderRadius: RADII.ticket,
    backgroundColor: colors.card,
  },
  outlined: {borderWidth: 1, borderColor: colors.outline},
  perforation: {height: 2, zIndex: 1},
  notch: {
    position: 'absolute',
    top: 1 - NOTCH_SIZE / 2,
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: NOTCH_SIZE / 2,
    backgroundColor: colors.background,
  },
  leftNotch: {left: -NOTCH_SIZE / 2},
  rightNotch: {right: -NOTCH_SIZE / 2},
  stub: {paddingHorizontal: 18, paddingVertical: 14},
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 10,
  },
  value: {maxWidth: '100%', gap: 2},
  column: {minWidth: '46%'},
  valueText: {textTransform: 'uppercase'},
}));

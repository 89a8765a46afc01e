import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {Perforation} from '../artwork/Perforation';
import {AppText} from '../primitives/AppText';

/** A ticket: `top`, a perforation with two notches, then the stub with the children. */
export function TicketCard({
  top,
  children,
}: PropsWithChildren<{top: ReactNode}>): ReactElement {
  const styles = useStyles();
  const {isHighContrast} = useTheme();
  return (
    <View style={[styles.ticket, isHighContrast && styles.outlined]}>
      {top}
      <Perforation />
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

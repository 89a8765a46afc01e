import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {StageArtwork} from './StageArtwork';

// In painting order. The seeds give red, green and blue artwork.
const TICKETS = [
  {
    seed: 'balcony',
    transform: [{translateX: -74}, {translateY: 14}, {rotate: '-13deg'}],
  },
  {
    seed: 'doors',
    transform: [{translateX: 74}, {translateY: 14}, {rotate: '13deg'}],
  },
  {seed: 'stalls', transform: [{translateY: -10}]},
];

/** The illustration of three overlapping ticket stubs. */
export function TicketFan(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      {TICKETS.map(({seed, transform}) => (
        <View key={seed} style={[styles.ticket, {transform}]}>
          <View style={styles.artwork}>
            <StageArtwork name={seed} isLarge />
          </View>
          <View style={[styles.line, styles.titleLine]} />
          <View style={[styles.line, styles.captionLine]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {height: 204, alignItems: 'center', justifyContent: 'center'},
  ticket: {
    position: 'absolute',
    width: 126,
    height: 156,
    gap: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.cardElevated,
    boxShadow: `0 8px 24px -6px ${colors.backdrop}`,
  },
  artwork: {
    height: 108,
    marginBottom: 7,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  line: {height: 7, marginLeft: 12, borderRadius: 4},
  titleLine: {width: 72, backgroundColor: colors.textSubtle},
  captionLine: {width: 44, backgroundColor: colors.outline},
}));

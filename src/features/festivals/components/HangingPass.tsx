import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import type {FestivalEdition} from '@stublight/domain/concerts/festivalEditions';
import {FestivalPass} from '../../../components/concerts/FestivalPass';

interface HangingPassProps {
  edition: FestivalEdition;
  footer: string;
}

/** The festival's pass on a lanyard that runs off the top of the screen. */
export function HangingPass({edition, footer}: HangingPassProps): ReactElement {
  const {primary, secondary} = getArtworkPalette(edition);
  return (
    <View aria-hidden style={styles.pass}>
      <FestivalPass
        name={edition.name}
        year={edition.year}
        footer={footer}
        allowFontScaling={false}
      />
      <Svg width={136} height={170} style={styles.lanyard}>
        <Path
          d="M10 0L68 140L104 0"
          fill="none"
          stroke={primary}
          strokeWidth={13}
          strokeLinejoin="round"
        />
        <Rect x={58} y={132} width={20} height={15} rx={4} fill={secondary} />
        <Rect x={64} y={142} width={8} height={27} rx={4} fill={secondary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    width: 136,
    height: 164,
    alignSelf: 'center',
    marginRight: 8,
    transform: [{rotate: '5deg'}],
  },
  lanyard: {position: 'absolute', top: -156},
});

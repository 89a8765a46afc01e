import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SetlistSong} from '@stublight/domain/setlists/parseSetlistText';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import type {ColorName} from '../../../theme/colors';

interface SongLineProps {
  song: SetlistSong;
  index: number;
  tag?: {label: string; color: ColorName};
}

/** A preview parses its text at each keystroke, so the line compares its props by value. */
export const SongLine = memo(function SongLine({
  song,
  index,
  tag,
}: SongLineProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const tagText = tag && (
    <AppText variant="caption" color={tag.color}>
      {tag.label}
    </AppText>
  );
  return (
    <View style={styles.line}>
      <AppText variant="monoSmall" color="textSubtle">
        {String(index + 1).padStart(2, '0')}
      </AppText>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{song.title}</AppText>
        {song.note ? (
          <AppText variant="caption" color="textSubtle">
            {song.note}
          </AppText>
        ) : null}
        {isNarrow && tagText}
      </View>
      {!isNarrow && tagText}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'baseline', gap: 10},
  text: {flex: 1},
});

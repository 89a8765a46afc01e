import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppSelector} from '../../../store/hooks';
import {selectCurrentSong} from '../../../store/playerSlice';
import {formatPlaybackTime} from '../formatPlaybackTime';
import {CoverImage} from './CoverImage';

interface SongRowProps {
  song: Song;
  /** Replaces the cover. */
  trackNumber?: number;
  /** A control beside the pressable area. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function SongRow({
  song,
  trackNumber,
  accessory,
  onPress,
}: SongRowProps): ReactElement {
  const {t} = useTranslation('player');
  const isNarrow = useIsNarrowLayout();
  const isCurrent = useAppSelector(
    state => selectCurrentSong(state)?.catalogId === song.catalogId,
  );
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('playSong', {title: song.title, artist: song.artistName})}
        onPress={onPress}
        style={styles.song}>
        {trackNumber === undefined ? (
          <CoverImage url={song.artworkUrl} size={44} />
        ) : (
          <AppText variant="monoSmall" color="textSubtle">
            {String(trackNumber).padStart(2, '0')}
          </AppText>
        )}
        <View style={styles.text}>
          <AppText
            variant="cardTitle"
            color={isCurrent ? 'accentText' : 'text'}
            numberOfLines={2}>
            {song.title}
          </AppText>
          <AppText variant="caption" color="textSubtle" numberOfLines={1}>
            {song.artistName}
          </AppText>
        </View>
        {isCurrent && <Icon name="equalizer" size={18} color="accentText" />}
        {!isNarrow && song.durationMs > 0 && (
          <AppText variant="monoSmall" color="textSubtle">
            {formatPlaybackTime(song.durationMs)}
          </AppText>
        )}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  text: {flex: 1, gap: 2},
});

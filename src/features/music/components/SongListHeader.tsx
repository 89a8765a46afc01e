import {millisecondsInMinute} from 'date-fns/constants';
import {shuffle, sumBy} from 'es-toolkit';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Button} from '../../../components/primitives/Button';
import type {PlayerQueue} from '../../../store/playerSlice';
import {usePlayQueue} from '../usePlayQueue';

export const HEADER_COVER_SIZE = 124;

interface SongListHeaderProps {
  /** A square of `HEADER_COVER_SIZE`. A narrow layout leaves it out. */
  cover: ReactNode;
  title: string;
  subtitle: string;
  queue: PlayerQueue;
}

/** The head of an album or a playlist, with Play and Shuffle. */
export function SongListHeader({
  cover,
  title,
  subtitle,
  queue,
}: SongListHeaderProps): ReactElement {
  const {t} = useTranslation('player');
  const isNarrow = useIsNarrowLayout();
  const playQueue = usePlayQueue();
  const {songs} = queue;
  const minuteCount = Math.round(
    sumBy(songs, song => song.durationMs) / millisecondsInMinute,
  );

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        {!isNarrow && cover}
        <View style={styles.text}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="bodyStrong" color="textSubtle">
            {subtitle}
          </AppText>
          <AppText variant="overline" color="emphasis" style={styles.length}>
            {t('length', {count: songs.length, minuteCount})}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          isCompact
          icon="play"
          label={t('playAll')}
          disabled={songs.length === 0}
          onPress={() => playQueue(queue)}
          style={styles.action}
        />
        <Button
          variant="secondary"
          isCompact
          icon="shuffle-variant"
          label={t('shuffle')}
          disabled={songs.length === 0}
          onPress={() => playQueue({...queue, songs: shuffle(songs)})}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: 16},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 16},
  text: {flexShrink: 1, gap: 2},
  length: {marginTop: 6},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  action: {flexGrow: 1},
});

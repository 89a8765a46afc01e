import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {Notice} from '../../../components/feedback/Notice';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {useDeferredSheetAction} from '../../../components/sheets/useDeferredSheetAction';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import {closePlayer} from '../playerThunks';
import {AppleMusicButton} from './AppleMusicButton';
import {CoverImage} from './CoverImage';
import {NextButton, PlayPauseButton, PreviousButton} from './PlayerButtons';
import {SeekBar} from './SeekBar';
import {UpNextList} from './UpNextList';

const COVER_HEIGHT_RATIO = 0.27;

export function PlayerSheet({
  song,
  ...sheetState
}: SheetState & {song: Song}): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const {height} = useWindowDimensions();
  const isPreview = useAppSelector(state => state.player.isPreview);
  const failure = useAppSelector(state => state.player.failure);
  const {closeThenRun, onHidden} = useDeferredSheetAction(sheetState.onClose);

  return (
    <Sheet {...sheetState} title={t('nowPlaying')} onHidden={onHidden}>
      <View style={styles.cover}>
        <CoverImage url={song.artworkUrl} size={height * COVER_HEIGHT_RATIO} />
      </View>
      <View>
        <AppText variant="subheading" numberOfLines={2}>
          {song.title}
        </AppText>
        <View style={styles.credit}>
          <AppText
            variant="bodyStrong"
            color="textSubtle"
            numberOfLines={2}
            style={styles.artistName}>
            {song.artistName}
          </AppText>
          {isPreview && !failure && <Badge label={t('preview')} />}
        </View>
        {!failure && <SeekBar />}
      </View>
      {failure && <Notice tone="warning" message={t(`failures.${failure}`)} />}
      <View style={styles.controls}>
        <PreviousButton size={60} />
        <PlayPauseButton variant="circle" size={68} />
        <NextButton size={60} />
      </View>
      <View style={styles.actions}>
        <AppleMusicButton url={song.songUrl} />
        <Button
          variant="text"
          isCompact
          icon="stop"
          label={t('stop')}
          onPress={() => closeThenRun(() => dispatch(closePlayer()))}
        />
      </View>
      <UpNextList />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center', marginBottom: 6},
  credit: {minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 12},
  artistName: {flex: 1},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SCREEN_GUTTER,
  },
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import {AppText} from '../../components/primitives/AppText';
import {Touchable} from '../../components/primitives/Touchable';
import {useSheet} from '../../components/sheets/useSheet';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentSong} from '../../store/playerSlice';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {CoverImage} from './components/CoverImage';
import {MiniProgressBar} from './components/MiniProgressBar';
import {NextButton, PlayPauseButton} from './components/PlayerButtons';
import {PlayerSheet} from './components/PlayerSheet';

/** The bar stays on every screen, and the sheet shows its text at full size. */
const MAX_FONT_SCALE = 1.4;

export function MiniPlayer(): ReactElement | null {
  const song = useAppSelector(selectCurrentSong);
  return song ? <MiniPlayerBar song={song} /> : null;
}

function MiniPlayerBar({song}: {song: Song}): ReactElement {
  const {t} = useTranslation('player');
  const styles = useStyles();
  const [playerSheet, openPlayerSheet] = useSheet();
  const isPreview = useAppSelector(state => state.player.isPreview);
  const failure = useAppSelector(state => state.player.failure);
  const subtitle = failure ? t(`failures.${failure}`) : song.artistName;
  const subtitleSuffix = isPreview && !failure ? t('previewSuffix') : '';

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('open', {
          title: song.title,
          subtitle: subtitle + subtitleSuffix,
        })}
        onPress={openPlayerSheet}
        style={styles.song}>
        <CoverImage url={song.artworkUrl} size={42} />
        <View style={styles.text}>
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {song.title}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText
              variant="caption"
              color={failure ? 'warning' : 'textSubtle'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.subtitle}>
              {subtitle}
            </AppText>
            <AppText
              variant="caption"
              color="textSubtle"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.subtitleSuffix}>
              {subtitleSuffix}
            </AppText>
          </View>
        </View>
      </Touchable>
      <PlayPauseButton />
      <NextButton />
      <MiniProgressBar />
      <PlayerSheet {...playerSheet} song={song} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginVertical: 8,
    paddingRight: 6,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardElevated,
  },
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
  },
  text: {flex: 1},
  subtitleRow: {flexDirection: 'row'},
  subtitle: {flexShrink: 1},
  subtitleSuffix: {flexShrink: 0},
}));

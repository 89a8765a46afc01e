import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GeneratedArtwork} from '../../../components/artwork/GeneratedArtwork';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Icon} from '../../../components/primitives/Icon';
import {IconTile} from '../../../components/primitives/IconTile';
import {createThemedStyles} from '../../../theme/createThemedStyles';

/** The last lies on top. */
const PRINTS = [
  {family: 'waves', paletteName: 'lagoon', left: 0, top: 9, rotate: '-11deg'},
  {family: 'sunset', paletteName: 'tomato', left: 48, top: 9, rotate: '11deg'},
  {family: 'levels', paletteName: 'candy', left: 24, top: 1, rotate: '0deg'},
] as const;

export function AddPhotosCard({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation('home', {keyPrefix: 'addPhotos'});
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card onPress={onPress} style={styles.card}>
      {isNarrow ? (
        <IconTile icon="image-multiple-outline" tone="neutral" />
      ) : (
        <View aria-hidden style={styles.prints}>
          {PRINTS.map(({left, top, rotate, ...seed}) => (
            <View
              key={seed.family}
              style={[styles.print, {left, top, transform: [{rotate}]}]}>
              <GeneratedArtwork name={seed.family} {...seed} />
            </View>
          ))}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="cardTitle">{t('title')}</AppText>
        <AppText variant="caption" color="textSubtle">
          {t('subtitle')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSubtle" />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: 11},
  prints: {width: 102, height: 80, marginHorizontal: 6},
  print: {
    position: 'absolute',
    width: 54,
    height: 68,
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.artworkLight,
  },
  text: {flex: 1, gap: 2},
}));

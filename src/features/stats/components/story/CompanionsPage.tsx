import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {Icon} from '../../../../components/primitives/Icon';
import {RADII} from '../../../../theme/metrics';
import {CountList} from './CountList';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const AVATAR_PALETTES = [
  ARTWORK_PALETTES.candy,
  ARTWORK_PALETTES.yolk,
  ARTWORK_PALETTES.violet,
];

export function CompanionsPage({
  review,
  palette,
  shownDetails,
}: StoryPageProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'review.companions'});
  const areNamesShown = shownDetails.includes('companions');
  const companions = review.companions
    .slice(0, AVATAR_PALETTES.length)
    .map(({name, concertCount}, index) => ({
      name: areNamesShown ? name : t('unnamed', {rank: index + 1}),
      concertCount,
    }));
  return (
    <StoryLayout
      palette={palette}
      title={t('title')}
      caption={t('caption', {count: review.companions.length})}>
      <View aria-hidden style={styles.avatars}>
        {companions.map(({name: [initial = '']}, index) => (
          <PaletteSurface
            key={index}
            palette={AVATAR_PALETTES[index] ?? palette}
            fill="primary"
            style={[
              styles.avatar,
              index === 0 && styles.firstAvatar,
              {borderColor: palette.light},
            ]}>
            {areNamesShown ? (
              <DisplayText maxFontSize={index === 0 ? 76 : 44}>
                {initial.toUpperCase()}
              </DisplayText>
            ) : (
              <Icon name="account" size={index === 0 ? 92 : 56} />
            )}
          </PaletteSurface>
        ))}
      </View>
      <CountList palette={palette} items={companions} />
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  avatars: {flexDirection: 'row', alignItems: 'flex-end', marginBottom: 12},
  avatar: {
    width: 98,
    height: 98,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -10,
    borderRadius: RADII.round,
    borderWidth: 5,
  },
  firstAvatar: {width: 150, height: 150},
});

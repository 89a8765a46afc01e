import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShelfName} from '@stublight/domain/recommendations/shelves';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import type {Recommendation} from '../queries/selectRecommendations';
import {ArtistPoster} from './ArtistPoster';
import {ArtistTicket} from './ArtistTicket';
import {ArtistTile} from './ArtistTile';
import {CardStrip} from './CardStrip';

const MAX_CARD_COUNT = 10;

const CARDS: Record<ShelfName, ComponentType<Recommendation>> = {
  unseen: ArtistPoster,
  support: ArtistTile,
  lapsed: ArtistTicket,
  festival: ArtistTile,
};

interface ShelfProps {
  shelfName: ShelfName;
  recommendations: Recommendation[];
}

export function Shelf({
  shelfName,
  recommendations,
}: ShelfProps): ReactElement | null {
  const {t} = useTranslation('discover');
  const navigation = useAppNavigation();
  const ShelfCard = CARDS[shelfName];
  const title = t(`shelves.${shelfName}.title`);
  if (recommendations.length === 0) return null;
  return (
    <View>
      <Touchable
        aria-label={t('seeAll', {title})}
        onPress={() => navigation.navigate('Shelf', {shelfName})}
        style={styles.header}>
        <AppText variant="header" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" color="textSubtle" />
      </Touchable>
      <CardStrip
        data={recommendations.slice(0, MAX_CARD_COUNT)}
        keyExtractor={({artistId}) => artistId}
        renderItem={({item}) => <ShelfCard {...item} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1},
});

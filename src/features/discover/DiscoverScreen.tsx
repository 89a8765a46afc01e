import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TabHeader} from '../../components/layout/TabHeader';
import {Chip} from '../../components/primitives/Chip';
import {ChipRow} from '../../components/primitives/ChipRow';
import {IconButton} from '../../components/primitives/IconButton';
import {useSheet} from '../../components/sheets/useSheet';
import {selectWishlist} from '../../database/queries/wishlistQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {TabParamList} from '../../routes';
import {SCREEN_GUTTER} from '../../theme/metrics';
import {AddToWishlistSheet} from '../wishlist/AddToWishlistSheet';
import {Wishlist} from '../wishlist/Wishlist';
import {Recommendations} from './components/Recommendations';

export function DiscoverScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Discover'>): ReactElement {
  const {t} = useTranslation(['discover', 'wishlist', 'common']);
  const wishlistEntries = useDatabaseQuery(selectWishlist);
  const [addSheet, openAddSheet] = useSheet();
  const isWishlistShown = route.params?.segment === 'wishlist';

  return (
    <>
      <TabHeader title={t('common:tabs.Discover')}>
        {isWishlistShown && (
          <IconButton
            variant="primary"
            icon="plus"
            label={t('wishlist:add')}
            onPress={openAddSheet}
          />
        )}
      </TabHeader>
      <View role="radiogroup" style={styles.segments}>
        <ChipRow>
          <Chip
            role="radio"
            icon="compass-outline"
            label={t('forYou')}
            isSelected={!isWishlistShown}
            onPress={() => navigation.setParams({segment: 'recommendations'})}
          />
          <Chip
            role="radio"
            icon="bookmark-outline"
            label={t('wishlist', {count: wishlistEntries?.length ?? 0})}
            isSelected={isWishlistShown}
            onPress={() => navigation.setParams({segment: 'wishlist'})}
          />
        </ChipRow>
      </View>
      {isWishlistShown ? (
        <Wishlist entries={wishlistEntries} onAdd={openAddSheet} />
      ) : (
        <Recommendations />
      )}
      <AddToWishlistSheet {...addSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  segments: {paddingHorizontal: SCREEN_GUTTER, paddingBottom: 10},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {Button} from '../../components/primitives/Button';
import type {WishlistEntry} from '../../database/queries/wishlistQueries';
import {useWishlistActions} from './useWishlistActions';

interface WishlistButtonProps {
  artist: ArtistSummary;
  entry: WishlistEntry | null;
}

/** Grows to fill its row. */
export function WishlistButton({
  artist,
  entry,
}: WishlistButtonProps): ReactElement {
  const {t} = useTranslation('wishlist');
  const {addArtist, removeEntry} = useWishlistActions();
  return (
    <Button
      variant={entry ? 'tinted' : 'secondary'}
      icon={entry ? 'bookmark' : 'bookmark-plus-outline'}
      label={entry ? t('remove') : t('add')}
      onPress={() => (entry ? removeEntry(entry) : addArtist(artist))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {flex: 1},
});

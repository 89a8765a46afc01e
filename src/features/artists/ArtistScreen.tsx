import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildLineup} from '@stublight/domain/concerts/concertInput';
import type {SheetAction} from '../../components/sheets/ActionSheet';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useCapabilities} from '../../store/capabilitiesApi';
import {ArtistBioSection} from '../bios/ArtistBioSection';
import {ArtistMusicSection} from '../music/ArtistMusicSection';
import {PlayArtistButton} from '../player/PlayArtistButton';
import {ConcertsSection} from '../profiles/ConcertsSection';
import {ProfileFallback} from '../profiles/ProfileFallback';
import {ProfileScreen} from '../profiles/ProfileScreen';
import {WishlistButton} from '../wishlist/WishlistButton';
import {WishlistSection} from '../wishlist/WishlistSection';
import {MostHeardSongsSection} from './MostHeardSongsSection';
import {selectArtistDetails} from './selectArtistDetails';

export function ArtistScreen({
  route,
  navigation,
}: ScreenProps<'Artist'>): ReactElement {
  const {t} = useTranslation('artists');
  const hasCatalog = useCapabilities()?.music;
  const details = useTimeDependentQuery(
    selectArtistDetails,
    route.params.artistId,
  );
  if (!details)
    return (
      <ProfileFallback table="artists" isLoading={details === undefined} />
    );

  const {artist, history, mostHeardSongs, wishlistEntry} = details;
  const artistId = artist.id;
  const matchAction: SheetAction = {
    icon: 'image-edit-outline',
    title: t('changeMatch'),
    onPress: () => navigation.navigate('ArtistMatch', {artistId}),
  };
  const mergeAction: SheetAction = {
    icon: 'call-merge',
    title: t('merge.action'),
    subtitle: t('merge.hint'),
    onPress: () => navigation.navigate('MergeArtist', {artistId}),
  };

  return (
    <ProfileScreen
      key={artistId}
      table="artists"
      profile={artist}
      history={history}
      menuActions={hasCatalog ? [matchAction, mergeAction] : [mergeAction]}
      footerButtons={
        <>
          <WishlistButton artist={artist} entry={wishlistEntry} />
          <PlayArtistButton artist={artist} />
        </>
      }>
      {wishlistEntry && <WishlistSection entry={wishlistEntry} />}
      <ConcertsSection
        table="artists"
        profileId={artistId}
        history={history}
        draft={{values: {lineup: buildLineup([artist])}}}
      />
      <MostHeardSongsSection artistId={artistId} songs={mostHeardSongs} />
      <ArtistBioSection artist={artist} />
      <ArtistMusicSection artist={artist} />
    </ProfileScreen>
  );
}

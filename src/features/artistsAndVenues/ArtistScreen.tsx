import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {EntityFallback} from '../../components/entities/EntityFallback';
import type {SheetAction} from '../../components/sheets/ActionSheet';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useCapabilities} from '../../store/capabilitiesApi';
import {SimilarArtistsSection} from '../discover/SimilarArtistsSection';
import {ArtistMusicSection} from '../music/ArtistMusicSection';
import {PlayArtistButton} from '../music/PlayArtistButton';
import {WishlistButton} from '../wishlist/WishlistButton';
import {WishlistSection} from '../wishlist/WishlistSection';
import {ArtistBioSection} from './components/ArtistBioSection';
import {ConcertsSection} from './components/ConcertsSection';
import {EntityScreen} from './components/EntityScreen';
import {MostHeardSongsSection} from './components/MostHeardSongsSection';
import {selectArtistDetails} from './queries/selectArtistDetails';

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
    return <EntityFallback table="artists" isLoading={details === undefined} />;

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
    <EntityScreen
      key={artistId}
      table="artists"
      entity={artist}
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
        entityId={artistId}
        history={history}
        draft={{values: {lineup: buildLineup([artist])}}}
      />
      <MostHeardSongsSection artistId={artistId} songs={mostHeardSongs} />
      <ArtistBioSection artist={artist} />
      <ArtistMusicSection artist={artist} />
      <SimilarArtistsSection artist={artist} />
    </EntityScreen>
  );
}

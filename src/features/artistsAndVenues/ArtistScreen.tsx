import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {HeardSongsSection} from '../../components/concerts/HeardSongsSection';
import {EntityFallback} from '../../components/entities/EntityFallback';
import type {SheetAction} from '../../components/sheets/ActionSheet';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {useCapabilities} from '../../store/capabilitiesApi';
import {useConcertSelection} from '../bulkEdit/useConcertSelection';
import {SimilarArtistsSection} from '../discover/SimilarArtistsSection';
import {ArtistMusicSection} from '../music/ArtistMusicSection';
import {PlayArtistButton} from '../music/PlayArtistButton';
import {WishlistButton} from '../wishlist/WishlistButton';
import {WishlistSection} from '../wishlist/WishlistSection';
import {ArtistBioSection} from './components/ArtistBioSection';
import {ConcertsSection} from './components/ConcertsSection';
import {EntityScreen} from './components/EntityScreen';
import {selectArtistDetails} from './queries/selectArtistDetails';

export function ArtistScreen({
  route,
  navigation,
}: ScreenProps<'Artist'>): ReactElement {
  const {t} = useTranslation('artists');
  const hasCatalog = useCapabilities()?.music;
  const selection = useConcertSelection();
  const details = useTimeDependentQuery(
    selectArtistDetails,
    route.params.artistId,
  );
  if (!details)
    return (
      <EntityFallback namespace="artists" isLoading={details === undefined} />
    );

  const {artist, history, songQuery, songs, wishlistEntry} = details;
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
      selection={selection}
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
        selection={selection}
        draft={{values: {lineup: buildLineup([artist])}}}
      />
      <HeardSongsSection songs={songs} query={songQuery} />
      <ArtistBioSection artist={artist} />
      <ArtistMusicSection artist={artist} />
      <SimilarArtistsSection artist={artist} />
    </EntityScreen>
  );
}

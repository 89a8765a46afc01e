import type {ReactElement} from 'react';
import {selectArtist} from '../../database/queries/artistQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {MergeTargetScreen} from './components/MergeTargetScreen';

export function MergeArtistScreen({
  route,
}: ScreenProps<'MergeArtist'>): ReactElement {
  const artist = useDatabaseQuery(selectArtist, route.params.artistId);
  return <MergeTargetScreen table="artists" source={artist} />;
}

import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ArtistImage} from '../../components/artwork/ArtistImage';
import {RowCard} from '../../components/lists/RowCard';
import {IconTile} from '../../components/primitives/IconTile';
import type {MergeableTable} from '../../database/queries/mergeSql';
import type {CountedProfile} from '../../database/queries/profileQueries';

const IMAGE_SIZE = 48;

interface ProfileRowProps {
  table: MergeableTable;
  profile: CountedProfile;
  onPress: () => void;
}

export function ProfileRow({
  table,
  profile,
  onPress,
}: ProfileRowProps): ReactElement {
  const {t} = useTranslation(table);
  return (
    <RowCard
      title={profile.name}
      subtitle={compact([
        profile.city,
        t('attendedCount', {count: profile.attendedCount}),
      ]).join(' · ')}
      leading={
        table === 'artists' ? (
          <ArtistImage artist={profile} size={IMAGE_SIZE} isRound />
        ) : (
          <IconTile icon="map-marker" size={IMAGE_SIZE} />
        )
      }
      onPress={onPress}
    />
  );
}

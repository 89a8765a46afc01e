import {compact, isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CountedEntity} from '../../database/queries/entityQueries';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {ArtistImage} from '../artwork/ArtistImage';
import {RowCard} from '../lists/RowCard';
import {IconTile} from '../primitives/IconTile';

const IMAGE_SIZE = 48;

interface EntityRowProps {
  table: MergeableTable;
  entity: CountedEntity;
  /** Ends the subtitle. */
  detail?: string;
  onPress: (entity: CountedEntity) => void;
}

/** Each query returns new objects, so the row compares its props by value. */
export const EntityRow = memo(function EntityRow({
  table,
  entity,
  detail,
  onPress,
}: EntityRowProps): ReactElement {
  const {t} = useTranslation(table);
  return (
    <RowCard
      title={entity.name}
      subtitle={compact([
        entity.city,
        t('attendedCount', {count: entity.attendedCount}),
        detail,
      ]).join(' · ')}
      leading={
        table === 'artists' ? (
          <ArtistImage artist={entity} size={IMAGE_SIZE} isRound />
        ) : (
          <IconTile icon="map-marker" size={IMAGE_SIZE} />
        )
      }
      onPress={() => onPress(entity)}
    />
  );
}, isEqual);

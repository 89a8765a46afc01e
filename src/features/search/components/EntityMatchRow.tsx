import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EntityRow} from '../../../components/entities/EntityRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import type {EntityMatch} from '../../../database/search/searchPages';

export const EntityMatchRow = memo(function EntityMatchRow({
  table,
  entity,
  otherName,
}: EntityMatch & {table: MergeableTable}): ReactElement {
  const {t} = useTranslation('search');
  const navigation = useAppNavigation();

  function openEntity(): void {
    if (table === 'artists') navigation.push('Artist', {artistId: entity.id});
    else navigation.push('Venue', {venueId: entity.id});
  }

  return (
    <EntityRow
      table={table}
      entity={entity}
      detail={otherName && t('reason.otherName', {text: otherName})}
      onPress={openEntity}
    />
  );
}, isEqual);

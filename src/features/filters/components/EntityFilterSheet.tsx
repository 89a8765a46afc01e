import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EntityRow} from '../../../components/entities/EntityRow';
import {Notice} from '../../../components/feedback/Notice';
import {SearchField} from '../../../components/forms/SearchField';
import {Sheet} from '../../../components/sheets/Sheet';
import {buildEntityFilter} from '../../../database/queries/buildEntityFilter';
import type {Entity} from '../../../database/queries/entityQueries';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {selectEntityMatchPage} from '../../../database/search/searchPages';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import type {FilterSheetProps} from './FilterSheetProps';

const SUGGESTION_RANGE = {offset: 0, limit: 12};

interface EntityPickerProps {
  table: MergeableTable;
  onSelect: (entity: Entity) => void;
}

function EntityPicker({table, onSelect}: EntityPickerProps): ReactElement {
  const {t} = useTranslation('search');
  const [text, setText] = useState('');
  const page = useTimeDependentQuery(
    selectEntityMatchPage,
    {table, text},
    SUGGESTION_RANGE,
  );
  return (
    <>
      <SearchField
        label={t(`placeholder.${table}`)}
        value={text}
        onChangeText={setText}
      />
      {page?.items.map(({entity}) => (
        <EntityRow
          key={entity.id}
          table={table}
          entity={entity}
          onPress={onSelect}
        />
      ))}
      {page?.totalCount === 0 && (
        <Notice tone="neutral" message={t('noMatches.title')} />
      )}
    </>
  );
}

export function EntityFilterSheet({
  table,
  title,
  isOpen,
  onClose,
  onChange,
}: FilterSheetProps & {table: MergeableTable}): ReactElement {
  function selectEntity({id}: Entity): void {
    onChange(buildEntityFilter(table, id));
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <EntityPicker table={table} onSelect={selectEntity} />
    </Sheet>
  );
}

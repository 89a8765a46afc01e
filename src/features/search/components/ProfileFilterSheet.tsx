import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {SearchField} from '../../../components/forms/SearchField';
import {Sheet} from '../../../components/sheets/Sheet';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {selectProfilePage} from '../../../database/queries/profileQueries';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {buildProfileFilter} from '../../profiles/buildProfileFilter';
import {ProfileRow} from '../../profiles/ProfileRow';
import type {FilterSheetProps} from './FilterSheetProps';

const SUGGESTION_RANGE = {offset: 0, limit: 12};

interface ProfilePickerProps {
  table: MergeableTable;
  onSelect: (id: string) => void;
}

function ProfilePicker({table, onSelect}: ProfilePickerProps): ReactElement {
  const {t} = useTranslation('search');
  const [text, setText] = useState('');
  const page = useTimeDependentQuery(
    selectProfilePage,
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
      {page?.items.map(profile => (
        <ProfileRow
          key={profile.id}
          table={table}
          profile={profile}
          onPress={() => onSelect(profile.id)}
        />
      ))}
      {page?.totalCount === 0 && (
        <Notice tone="neutral" message={t('noMatches.title')} />
      )}
    </>
  );
}

export function ProfileFilterSheet({
  table,
  title,
  isOpen,
  onClose,
  onChange,
}: FilterSheetProps & {table: MergeableTable}): ReactElement {
  function selectProfile(id: string): void {
    onChange(buildProfileFilter(table, id));
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <ProfilePicker table={table} onSelect={selectProfile} />
    </Sheet>
  );
}

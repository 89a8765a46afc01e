import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';
import {
  selectNameCounts,
  type NameField,
} from '../../database/queries/selectNameCounts';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import {Notice} from '../feedback/Notice';
import type {IconName} from '../primitives/Icon';
import {ListCard} from '../primitives/ListCard';
import {ListRow} from '../primitives/ListRow';
import {SearchField} from './SearchField';
import {SuggestionRow} from './SuggestionRow';

const MAX_ROW_COUNT = 12;

export const NAME_FIELD_ICONS: Record<NameField, IconName> = {
  companion: 'account-outline',
  city: 'city-variant-outline',
  festivalName: 'tent',
  tourName: 'bus-side',
};

interface NamePickerProps {
  field: NameField;
  /** Also offers the typed text as a new name. */
  canCreate?: boolean;
  onSelect: (name: string) => void;
}

/** A search over the diary's companions, cities, festivals or tours. */
export function NamePicker({
  field,
  canCreate = false,
  onSelect,
}: NamePickerProps): ReactElement {
  const {t} = useTranslation('search');
  const [text, setText] = useState('');
  const nameCounts = useTimeDependentQuery(selectNameCounts, field);
  const typedName = removeUnstorableCharacters(text).trim();
  const typedKey = toNameKey(typedName);
  const matches = (nameCounts ?? [])
    .filter(({name}) => toNameKey(name).includes(typedKey))
    .slice(0, MAX_ROW_COUNT);
  const isNewName =
    canCreate &&
    typedName !== '' &&
    !matches.some(({name}) => name === typedName);

  return (
    <>
      <SearchField
        label={t(`names.${canCreate ? 'enter' : 'find'}.${field}`)}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {(matches.length > 0 || isNewName) && (
        <ListCard>
          {isNewName && (
            <ListRow
              icon="plus"
              title={t('names.use', {name: typedName})}
              trailing={null}
              onPress={() => onSelect(typedName)}
            />
          )}
          {matches.map(({name, concertCount}) => (
            <SuggestionRow
              key={name}
              icon={NAME_FIELD_ICONS[field]}
              tone="neutral"
              title={name}
              subtitle={t('count.concerts', {count: concertCount})}
              value={name}
              onSelect={onSelect}
            />
          ))}
        </ListCard>
      )}
      {nameCounts && matches.length === 0 && !canCreate && (
        <Notice
          tone="neutral"
          message={
            nameCounts.length === 0
              ? t(`names.empty.${field}`)
              : t('noMatches.title')
          }
        />
      )}
    </>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findFixableFields} from '@stublight/domain/csvImport/mapping/importMapping';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {TextField} from '../../../components/forms/TextField';
import type {MappingProps} from '../importDraft';
import {FIELD_ICONS} from './fieldIcons';

/** Asks for the artist or the venue of a log that has no column for it. */
export function FixedValueFields({
  mapping: {columns, fixedValues},
  onMappingChange,
}: MappingProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'fixedValue'});
  return (
    <>
      {findFixableFields(columns).map(field => (
        <TextField
          key={field}
          label={t(`${field}.label`)}
          placeholder={t(`${field}.placeholder`)}
          hint={t(`${field}.hint`)}
          icon={FIELD_ICONS[field]}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          value={fixedValues[field] ?? ''}
          onChangeText={text =>
            onMappingChange({fixedValues: {...fixedValues, [field]: text}})
          }
        />
      ))}
    </>
  );
}

import {uniq, xor} from 'es-toolkit';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IMPORT_FIELDS} from '@stublight/domain/csvImport/mapping/importFields';
import type {ColumnMapping} from '@stublight/domain/csvImport/mapping/importMapping';
import {assignField} from '@stublight/domain/csvImport/mapping/suggestMapping';
import {findSeparators} from '@stublight/domain/csvImport/names/separators';
import {getColumnValues} from '@stublight/domain/csvImport/table/readCsvTable';
import {
  detectBlankValues,
  findFrequentValues,
} from '@stublight/domain/csvImport/values/placeholders';
import {Field} from '../../../components/forms/Field';
import {Button} from '../../../components/primitives/Button';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import type {MappingProps} from '../importDraft';
import {getColumnLabel} from '../importMessages';
import {OptionPicker} from './OptionPicker';

const FIELD_OPTIONS = ['none', ...IMPORT_FIELDS] as const;

interface ColumnProps extends MappingProps {
  columnIndex: number;
}

interface CheckboxChipsProps<Value> {
  label: string;
  hint?: string;
  values: Value[];
  selectedValues: Value[];
  getLabel: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
}

function CheckboxChips<Value extends string>({
  values,
  selectedValues,
  getLabel,
  onChange,
  ...fieldProps
}: CheckboxChipsProps<Value>): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {values.map(value => (
          <Chip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            icon={selectedValues.includes(value) ? 'check' : undefined}
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(xor(selectedValues, [value]))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function ColumnOptions({
  table,
  mapping,
  onMappingChange,
  columnIndex,
}: ColumnProps): ReactElement | null {
  const {t} = useTranslation('csvImport');
  const values = useMemo(
    () => getColumnValues(table, columnIndex),
    [table, columnIndex],
  );
  const column = mapping.columns[columnIndex];
  if (!column?.field) return null;

  function changeColumn(changes: Partial<ColumnMapping>): void {
    onMappingChange({
      columns: mapping.columns.map((other, index) =>
        index === columnIndex ? {...other, ...changes} : other,
      ),
    });
  }

  return (
    <>
      <CheckboxChips
        label={t('column.separators')}
        hint={t('column.separatorsHint')}
        values={table.isDiaryExport ? [] : findSeparators(values, column.field)}
        selectedValues={column.separators}
        getLabel={separator => t(`separators.${separator}`)}
        onChange={separators => changeColumn({separators})}
      />
      <CheckboxChips
        label={t('column.blankValues')}
        values={uniq([
          ...detectBlankValues(values, column.field),
          ...findFrequentValues(values),
        ])}
        selectedValues={column.blankValues}
        getLabel={String}
        onChange={blankValues => changeColumn({blankValues})}
      />
    </>
  );
}

export function ColumnSheet({
  isOpen,
  onClose,
  sampleText,
  ...columnProps
}: SheetState & ColumnProps & {sampleText?: string}): ReactElement {
  const {t} = useTranslation(['csvImport', 'common']);
  const {table, mapping, onMappingChange, columnIndex} = columnProps;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={getColumnLabel(table, columnIndex)}
      subtitle={sampleText}
      footer={<Button label={t('common:done')} onPress={onClose} />}>
      <Field label={t('column.field')}>
        <OptionPicker
          label={t('column.field')}
          values={FIELD_OPTIONS}
          selectedValue={mapping.columns[columnIndex]?.field ?? 'none'}
          getLabel={field => t(`fields.${field}`)}
          onSelect={field =>
            onMappingChange(
              assignField(
                table,
                mapping,
                columnIndex,
                field === 'none' ? null : field,
              ),
            )
          }
        />
      </Field>
      <ColumnOptions {...columnProps} />
    </Sheet>
  );
}

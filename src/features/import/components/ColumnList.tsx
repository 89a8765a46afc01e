import {uniq} from 'es-toolkit';
import {memo, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportField} from '@stublight/domain/csvImport/mapping/importFields';
import {
  getColumnValues,
  type CsvTable,
} from '@stublight/domain/csvImport/table/readCsvTable';
import {AppText} from '../../../components/primitives/AppText';
import {Badge} from '../../../components/primitives/Badge';
import {Icon} from '../../../components/primitives/Icon';
import {ListCard} from '../../../components/primitives/ListCard';
import {Touchable} from '../../../components/primitives/Touchable';
import {useSheet} from '../../../components/sheets/useSheet';
import {useStableCallback} from '../../../components/useStableCallback';
import type {MappingProps} from '../importDraft';
import {abbreviateCell, getColumnLabel} from '../importMessages';
import {ColumnSheet} from './ColumnSheet';

const SAMPLE_CELL_COUNT = 3;

function formatSampleCells(table: CsvTable): string[] {
  return table.headers.map((_header, index) =>
    uniq(getColumnValues(table, index))
      .slice(0, SAMPLE_CELL_COUNT)
      .map(abbreviateCell)
      .join(' · '),
  );
}

interface ColumnRowProps {
  columnIndex: number;
  label: string;
  field: ImportField | null;
  sampleText: string | undefined;
  onEdit: (columnIndex: number) => void;
}

const ColumnRow = memo(function ColumnRow({
  columnIndex,
  label,
  field,
  sampleText,
  onEdit,
}: ColumnRowProps): ReactElement {
  const {t} = useTranslation('csvImport');
  return (
    <Touchable onPress={() => onEdit(columnIndex)} style={styles.row}>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="cardTitle">{label}</AppText>
          <Badge
            label={t(`fields.${field ?? 'none'}`)}
            tone={field ? 'accent' : 'neutral'}
          />
        </View>
        <AppText variant="caption" color="textSubtle" numberOfLines={1}>
          {sampleText || t('mapping.emptyColumn')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSubtle" />
    </Touchable>
  );
});

export function ColumnList(mappingProps: MappingProps): ReactElement {
  const {table, mapping} = mappingProps;
  const sampleTexts = useMemo(() => formatSampleCells(table), [table]);
  const [sheet, openSheet] = useSheet();
  const [editedIndex, setEditedIndex] = useState(0);

  const editColumn = useStableCallback((columnIndex: number) => {
    setEditedIndex(columnIndex);
    openSheet();
  });

  return (
    <>
      <ListCard>
        {mapping.columns.map(({field}, index) => (
          <ColumnRow
            key={index}
            columnIndex={index}
            label={getColumnLabel(table, index)}
            field={field}
            sampleText={sampleTexts[index]}
            onEdit={editColumn}
          />
        ))}
      </ListCard>
      <ColumnSheet
        {...sheet}
        {...mappingProps}
        columnIndex={editedIndex}
        sampleText={sampleTexts[editedIndex]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingLeft: 4,
  },
  text: {flex: 1, gap: 4},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
});

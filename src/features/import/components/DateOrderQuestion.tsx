import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {findOrderedDate} from '@stublight/domain/csvImport/dates/detectDateOrder';
import {DATE_ORDERS} from '@stublight/domain/csvImport/dates/resolveDate';
import {findColumnIndex} from '@stublight/domain/csvImport/mapping/importMapping';
import {createConcertDateParser} from '@stublight/domain/csvImport/rows/readDate';
import {getColumnValues} from '@stublight/domain/csvImport/table/readCsvTable';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {useClockValue} from '../../../components/useClockValue';
import {useFormatters} from '../../../i18n/useFormatters';
import type {MappingProps} from '../importDraft';
import {QuestionCard, RadioChips} from './QuestionCard';

/** Shows only for a column with a date whose order matters. */
export function DateOrderQuestion({
  table,
  mapping,
  onMappingChange,
}: MappingProps): ReactElement | null {
  const {t} = useTranslation('csvImport', {keyPrefix: 'dateOrder'});
  const {formatConcertDate} = useFormatters();
  const today = useClockValue(getDeviceLocalDate);
  const columnIndex = findColumnIndex(mapping.columns, 'date');
  const sampleText = useMemo(
    () => findOrderedDate(getColumnValues(table, columnIndex)),
    [table, columnIndex],
  );
  if (sampleText === undefined) return null;

  function formatHint(value: string): string {
    if (mapping.dateOrder === null) return t('unsettled', {value});
    const sampleRow = table.rows.find(row => row.cells[columnIndex] === value);
    const year =
      Number(sampleRow?.cells[findColumnIndex(mapping.columns, 'year')]) ||
      getLocalYear(today);
    const result = createConcertDateParser(mapping.dateOrder, today)(
      value,
      String(year),
    );
    if (typeof result === 'string') return t('unreadable', {value});
    return t('reading', {
      value,
      date: formatConcertDate(parsePartialDate(result.date), 'long'),
    });
  }

  return (
    <QuestionCard question={t('question')} hint={formatHint(sampleText)}>
      <RadioChips
        label={t('question')}
        values={DATE_ORDERS}
        selectedValue={mapping.dateOrder}
        getLabel={order => t(order)}
        onSelect={dateOrder => onMappingChange({dateOrder})}
      />
    </QuestionCard>
  );
}

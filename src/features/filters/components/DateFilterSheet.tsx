import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildYearFilter} from '@stublight/domain/concerts/concertFilter';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {Calendar} from '../../../components/dates/Calendar';
import {OptionGrid} from '../../../components/dates/OptionGrid';
import {Field} from '../../../components/forms/Field';
import {SelectButton} from '../../../components/forms/SelectButton';
import {Button} from '../../../components/primitives/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {useClockValue} from '../../../components/useClockValue';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {useFormatters} from '../../../i18n/useFormatters';
import {includesFilter} from '../filterChips';
import {selectConcertYears} from '../queries/filterQueries';
import type {FilterSheetProps} from './FilterSheetProps';

const BOUNDS = ['fromDate', 'toDate'] as const;
type Bound = (typeof BOUNDS)[number];

function DateRangePicker({
  filter,
  onChange,
}: Pick<FilterSheetProps, 'filter' | 'onChange'>): ReactElement {
  const {t} = useTranslation(['search', 'common']);
  const {formatDate} = useFormatters();
  const today = useClockValue(getDeviceLocalDate);
  const years = useDatabaseQuery(selectConcertYears) ?? [];
  const [editedBound, setEditedBound] = useState<Bound>();
  const {fromDate, toDate} = filter;
  const isInverted =
    fromDate !== undefined && toDate !== undefined && fromDate > toDate;

  if (editedBound) {
    return (
      <Field label={t(`dates.${editedBound}`)}>
        <Calendar
          date={filter[editedBound] ?? fromDate ?? toDate ?? ''}
          today={today}
          onSelect={date => {
            onChange({[editedBound]: date});
            setEditedBound(undefined);
          }}
        />
      </Field>
    );
  }
  return (
    <>
      {BOUNDS.map(bound => (
        <Field
          key={bound}
          label={t(`dates.${bound}`)}
          error={
            isInverted && bound === 'toDate' ? t('dates.inverted') : undefined
          }>
          <SelectButton
            icon="calendar-blank-outline"
            label={t(`dates.choose.${bound}`)}
            value={filter[bound] ? formatDate(filter[bound], 'long') : null}
            onPress={() => setEditedBound(bound)}
          />
        </Field>
      ))}
      {years.length > 0 && (
        <Field label={t('dates.wholeYear')}>
          <OptionGrid
            label={t('common:dates.year')}
            columnCount={4}
            options={years
              .map(String)
              .map(year => ({value: year, label: year}))}
            selectedValue={String(
              years.find(year =>
                includesFilter(filter, buildYearFilter(year)),
              ) ?? '',
            )}
            onSelect={year => onChange(buildYearFilter(Number(year)))}
          />
        </Field>
      )}
    </>
  );
}

export function DateFilterSheet({
  filter,
  onChange,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('done')} onPress={sheetProps.onClose} />}>
      <DateRangePicker filter={filter} onChange={onChange} />
    </Sheet>
  );
}

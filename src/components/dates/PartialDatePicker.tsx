import {range} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MIN_CONCERT_YEAR} from '@stublight/domain/limits';
import {getLocalYear} from '@stublight/domain/time/localDates';
import {useFormatters} from '../../i18n/useFormatters';
import {Field} from '../forms/Field';
import {OptionGrid} from './OptionGrid';

const DECADE_LENGTH = 10;

interface PartialDatePickerProps {
  precision: 'month' | 'year';
  /** `YYYY`, `YYYY-MM`, `YYYY-MM-DD` or empty. */
  date: string;
  maxDate: string;
  onSelect: (date: string) => void;
}

/** Picks a year, or a year and a month, up to `maxDate`. */
export function PartialDatePicker({
  precision,
  date,
  maxDate,
  onSelect,
}: PartialDatePickerProps): ReactElement {
  const {t} = useTranslation('common', {keyPrefix: 'dates'});
  const {formatDate} = useFormatters();
  const maxYear = getLocalYear(maxDate);
  const [year, setYear] = useState(
    Math.min(maxYear, getLocalYear(date || maxDate)),
  );
  const decade = year - (year % DECADE_LENGTH);

  const decades = range(MIN_CONCERT_YEAR, maxYear + 1, DECADE_LENGTH).map(
    value => ({value: String(value), label: t('decadeLabel', {decade: value})}),
  );
  const years = range(
    decade,
    Math.min(decade + DECADE_LENGTH, maxYear + 1),
  ).map(value => ({value: String(value), label: String(value)}));
  const months = range(1, 13)
    .map(month => `${year}-${String(month).padStart(2, '0')}`)
    .filter(value => value <= maxDate)
    .map(value => ({value, label: formatDate(`${value}-01`, 'shortMonth')}));

  return (
    <>
      <Field label={t('decade')}>
        <OptionGrid
          label={t('decade')}
          columnCount={4}
          options={decades}
          selectedValue={String(decade)}
          onSelect={value => setYear(Number(value))}
        />
      </Field>
      <Field label={t('year')}>
        <OptionGrid
          label={t('year')}
          columnCount={5}
          options={years}
          selectedValue={precision === 'year' ? date : String(year)}
          onSelect={
            precision === 'year' ? onSelect : value => setYear(Number(value))
          }
        />
      </Field>
      {precision === 'month' && (
        <Field label={t('month')}>
          <OptionGrid
            label={t('month')}
            columnCount={6}
            options={months}
            selectedValue={date}
            onSelect={onSelect}
          />
        </Field>
      )}
    </>
  );
}

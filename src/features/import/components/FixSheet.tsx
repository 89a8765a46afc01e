import {pickBy, uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateOrder} from '@stublight/domain/csvImport/dates/resolveDate';
import {
  REQUIRED_FIELDS,
  type RequiredField,
} from '@stublight/domain/csvImport/mapping/importFields';
import type {
  InvalidRow,
  RowFix,
} from '@stublight/domain/csvImport/rows/parsedRow';
import {createConcertDateParser} from '@stublight/domain/csvImport/rows/readDate';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {TextField} from '../../../components/forms/TextField';
import {Button} from '../../../components/primitives/Button';
import {Sheet, type SheetState} from '../../../components/sheets/Sheet';
import {abbreviateCell, LIMIT_VALUES} from '../importMessages';
import {FIELD_ICONS} from './fieldIcons';

interface FixFormProps {
  rows: InvalidRow[];
  dateOrder: DateOrder;
  onSave: (fix: RowFix) => void;
}

/** Has each field that is at fault in some row, with the faulty text if those rows agree on it. */
function getInitialFix(rows: InvalidRow[]): RowFix {
  const fix: RowFix = {};
  for (const field of REQUIRED_FIELDS) {
    const faultyRows = rows.filter(row =>
      row.errors.some(error => error.field === field),
    );
    const texts = uniq(faultyRows.map(row => row.texts[field]));
    if (texts.length > 0) fix[field] = texts.length === 1 ? texts[0] : '';
  }
  return fix;
}

function FixForm({rows, dateOrder, onSave}: FixFormProps): ReactElement {
  const {t} = useTranslation(['csvImport', 'common']);
  const [texts, setTexts] = useState(() => getInitialFix(rows));
  const [dateError, setDateError] = useState<string>();
  const fix: RowFix = pickBy(
    {
      artist: texts.artist?.trim(),
      venue: texts.venue?.trim(),
      date: texts.date?.trim(),
    },
    Boolean,
  );

  function changeText(field: RequiredField, text: string): void {
    setTexts({...texts, [field]: text});
    setDateError(undefined);
  }

  function submitFix(): void {
    const parseConcertDate = createConcertDateParser(
      dateOrder,
      getDeviceLocalDate(Date.now()),
    );
    const dateResult =
      fix.date === undefined ? null : parseConcertDate(fix.date);
    if (typeof dateResult === 'string')
      setDateError(
        t(`rowErrors.${dateResult}`, {...LIMIT_VALUES, value: fix.date}),
      );
    else onSave(fix);
  }

  return (
    <>
      {REQUIRED_FIELDS.filter(field => field in texts).map((field, index) => (
        <TextField
          key={field}
          label={t(`fields.${field}`)}
          icon={FIELD_ICONS[field]}
          hint={t(`fix.hints.${field}`)}
          error={field === 'date' ? dateError : undefined}
          autoFocus={index === 0}
          autoCapitalize="words"
          autoCorrect={false}
          value={texts[field]}
          onChangeText={text => changeText(field, text)}
        />
      ))}
      <Button
        label={t('common:save')}
        disabled={Object.keys(fix).length === 0}
        onPress={submitFix}
      />
    </>
  );
}

export function FixSheet({
  isOpen,
  onClose,
  ...formProps
}: SheetState & FixFormProps): ReactElement {
  const {t} = useTranslation('csvImport', {keyPrefix: 'fix'});
  const {rows} = formProps;
  const onlyRow = rows.length === 1 ? rows[0] : undefined;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('title', {count: rows.length, rowNumber: onlyRow?.rowNumber})}
      subtitle={
        onlyRow
          ? Object.values(onlyRow.texts)
              .filter(Boolean)
              .map(abbreviateCell)
              .join(' · ')
          : t('bulkHint')
      }>
      <FixForm {...formProps} />
    </Sheet>
  );
}

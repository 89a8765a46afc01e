import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/useFormatters';
import {Field} from '../forms/Field';
import {Button} from '../primitives/Button';
import {Sheet, type SheetState} from '../sheets/Sheet';
import {OptionGrid} from './OptionGrid';

const toTwoDigits = (value: number): string => String(value).padStart(2, '0');

// From noon, since most concerts are in the evening.
const HOURS = [...range(12, 24), ...range(12)].map(toTwoDigits);
const MINUTES = range(0, 60, 5).map(toTwoDigits);
const DEFAULT_HOUR = '19';

interface TimeSheetProps extends SheetState {
  title: string;
  subtitle?: string;
  /** `HH:mm` */
  time: string | null;
  onChange: (time: string | null) => void;
}

export function TimeSheet({
  time,
  onChange,
  ...sheetProps
}: TimeSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatHour} = useFormatters();
  const [hour, minute] = time?.split(':') ?? [];

  function clearTime(): void {
    onChange(null);
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button label={t('done')} onPress={sheetProps.onClose} />
          <Button
            isCompact
            variant="text"
            label={t('dates.noTime')}
            onPress={clearTime}
          />
        </>
      }>
      <Field label={t('dates.hour')}>
        <OptionGrid
          label={t('dates.hour')}
          columnCount={6}
          options={HOURS.map(value => ({
            value,
            label: formatHour(`${value}:00`),
          }))}
          selectedValue={hour}
          onSelect={value => onChange(`${value}:${minute ?? '00'}`)}
        />
      </Field>
      <Field label={t('dates.minutes')}>
        <OptionGrid
          label={t('dates.minutes')}
          columnCount={6}
          options={MINUTES.map(value => ({value, label: `:${value}`}))}
          selectedValue={minute}
          onSelect={value => onChange(`${hour ?? DEFAULT_HOUR}:${value}`)}
        />
      </Field>
    </Sheet>
  );
}

import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {getDeviceLocalDate} from '@stublight/domain/time/timezones';
import {Chip} from '../primitives/Chip';
import {ChipGroup} from '../primitives/ChipRow';
import {Sheet, type SheetState} from '../sheets/Sheet';
import {useClockValue} from '../useClockValue';
import {Calendar} from './Calendar';
import {PartialDatePicker} from './PartialDatePicker';

const PRECISIONS = ['day', 'month', 'year'] as const;

interface DatePickerProps {
  /** `YYYY`, `YYYY-MM`, `YYYY-MM-DD` or empty. */
  date: string;
  allowsPartialDate?: boolean;
  onSelect: (date: string) => void;
}

function DatePicker({
  date,
  allowsPartialDate,
  onSelect,
}: DatePickerProps): ReactElement {
  const {t} = useTranslation();
  const today = useClockValue(getDeviceLocalDate);
  const {localDate, datePrecision} = parsePartialDate(date);
  const [precision, setPrecision] = useState(datePrecision);
  return (
    <>
      {allowsPartialDate && (
        <ChipGroup>
          {PRECISIONS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`dates.precision.${option}`)}
              isSelected={option === precision}
              onPress={() => setPrecision(option)}
            />
          ))}
        </ChipGroup>
      )}
      {precision === 'month' || precision === 'year' ? (
        <PartialDatePicker
          precision={precision}
          date={date}
          maxDate={today}
          onSelect={onSelect}
        />
      ) : (
        <Calendar date={localDate} today={today} onSelect={onSelect} />
      )}
    </>
  );
}

/** Closes when a date is chosen. */
export function DateSheet({
  date,
  allowsPartialDate,
  onSelect,
  ...sheetProps
}: DatePickerProps & SheetState & {title: string}): ReactElement {
  function selectDate(selectedDate: string): void {
    onSelect(selectedDate);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <DatePicker
        date={date}
        allowsPartialDate={allowsPartialDate}
        onSelect={selectDate}
      />
    </Sheet>
  );
}

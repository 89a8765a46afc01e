import type {ReactElement} from 'react';
import {ListCard} from '../primitives/ListCard';
import {OptionRow} from '../primitives/OptionRow';
import {Sheet, type SheetState} from './Sheet';

interface OptionSheetProps<Value> extends SheetState {
  title: string;
  values: Value[];
  selectedValue: Value | undefined;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Closes when a value is chosen. */
export function OptionSheet<Value extends string | number>({
  values,
  selectedValue,
  formatValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {values.map(value => (
          <OptionRow
            key={value}
            role="radio"
            title={formatValue(value)}
            isChecked={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

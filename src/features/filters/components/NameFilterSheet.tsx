import type {ReactElement} from 'react';
import {NamePicker} from '../../../components/forms/NamePicker';
import {Sheet} from '../../../components/sheets/Sheet';
import type {NameField} from '../../../database/queries/selectNameCounts';
import type {FilterSheetProps} from './FilterSheetProps';

export function NameFilterSheet({
  field,
  title,
  isOpen,
  onClose,
  onChange,
}: FilterSheetProps & {field: NameField}): ReactElement {
  function selectName(name: string): void {
    onChange({[field]: name});
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <NamePicker field={field} onSelect={selectName} />
    </Sheet>
  );
}

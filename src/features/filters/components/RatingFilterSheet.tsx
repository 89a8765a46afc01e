import {rangeRight} from 'es-toolkit';
import type {ReactElement} from 'react';
import {MAX_RATING} from '@stublight/domain/limits';
import {OptionSheet} from '../../../components/sheets/OptionSheet';
import {formatMinRating} from '../filterChips';
import type {FilterSheetProps} from './FilterSheetProps';

export function RatingFilterSheet({
  filter,
  onChange,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  return (
    <OptionSheet
      {...sheetProps}
      values={rangeRight(1, MAX_RATING + 1)}
      selectedValue={filter.minRating}
      formatValue={formatMinRating}
      onSelect={minRating => onChange({minRating})}
    />
  );
}

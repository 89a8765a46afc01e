import {memo, type ReactElement} from 'react';
import {Chip, type ChipProps} from '../primitives/Chip';

interface SuggestionChipProps extends Omit<ChipProps, 'onPress'> {
  onSelect: (label: string) => void;
}

/** A chip beside a text field. With a stable `onSelect`, a keystroke does not re-render it. */
export const SuggestionChip = memo(function SuggestionChip({
  onSelect,
  ...chipProps
}: SuggestionChipProps): ReactElement {
  return <Chip {...chipProps} onPress={() => onSelect(chipProps.label)} />;
});

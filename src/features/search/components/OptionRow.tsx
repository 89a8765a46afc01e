import type {ReactElement} from 'react';
import {Icon} from '../../../components/primitives/Icon';
import {ListRow} from '../../../components/primitives/ListRow';

const ICONS = {
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
} as const;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionRow({
  isChecked,
  ...rowProps
}: OptionRowProps): ReactElement {
  const {checked, unchecked} = ICONS[rowProps.role];
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? checked : unchecked}
          size={24}
          color={isChecked ? 'accentText' : 'textSubtle'}
        />
      }
    />
  );
}

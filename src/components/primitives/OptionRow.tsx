import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {RadioIcon} from './RadioIcon';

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
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={
        rowProps.role === 'radio' ? (
          <RadioIcon isSelected={isChecked} />
        ) : (
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked ? 'accentText' : 'textSubtle'}
          />
        )
      }
    />
  );
}

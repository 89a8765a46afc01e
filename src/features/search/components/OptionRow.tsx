import type {ReactElement} from 'react';
import {Icon} from '../../../components/primitives/Icon';
import {ListRow} from '../../../components/primitives/ListRow';
import {RadioIcon} from '../../../components/primitives/RadioIcon';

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

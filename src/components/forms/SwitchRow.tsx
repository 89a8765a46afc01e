import type {ReactElement} from 'react';
import {Switch} from 'react-native-paper';
import {ListRow, type ListRowProps} from '../primitives/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
        />
      }
    />
  );
}

import type {ReactElement} from 'react';
import {Switch} from 'react-native-paper';
import {useTheme} from '../../theme/ThemeContext';
import {ListRow, type ListRowProps} from '../primitives/ListRow';
import {Touchable} from '../primitives/Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the touch target, and the switch is the screen reader's control. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      accessible={false}
      role="none"
      tabIndex={-1}
      onPress={() => onValueChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            aria-label={rowProps.title}
            color={colors.onAccentFill}
            trackColor={{true: colors.accentFill, false: colors.textSubtle}}
            thumbColor={colors.onAccentFill}
            ios_backgroundColor={colors.textSubtle}
            value={value}
            onValueChange={onValueChange}
          />
        }
      />
    </Touchable>
  );
}

import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed and disabled looks. */
export function Touchable({
  style,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const navigation = useContext(NavigationContext);

  // A screen still receives touches while it animates out, so a double tap would navigate twice.
  function handlePress(event: GestureResponderEvent): void {
    if (navigation?.isFocused() !== false) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.72, transform: [{scale: 0.985}]},
  disabled: {opacity: 0.45},
});

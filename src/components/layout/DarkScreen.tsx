import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {DarkThemeScope} from '../../theme/ThemeContext';
import {Screen, type ScreenLayoutProps} from './Screen';

function OpaqueScreen(screenProps: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Screen {...screenProps} />
    </View>
  );
}

/** A `Screen` that is dark in every theme. */
export function DarkScreen(screenProps: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <DarkThemeScope>
      {isFocused && <StatusBar barStyle="light-content" />}
      <OpaqueScreen {...screenProps} />
    </DarkThemeScope>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {flex: 1, backgroundColor: colors.background},
}));

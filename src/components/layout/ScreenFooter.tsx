import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {SCREEN_GUTTER} from '../../theme/metrics';

/** The element that every screen shows above its action bar: the mini-player. */
export const FooterAccessoryContext = createContext<ReactNode>(null);

/** The accessory, then an action bar for any children, then the bottom inset. */
export function ScreenFooter({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const accessory = useContext(FooterAccessoryContext);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
      {accessory}
      {children ? <View style={styles.actionBar}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {backgroundColor: colors.background},
  actionBar: {
    gap: 12,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 12,
    paddingBottom: 8,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));

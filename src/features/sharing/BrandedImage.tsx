import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {BrandMark} from './BrandMark';

/** Puts its children on an opaque background above the app's name. */
export function BrandedImage({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.image}>
      {children}
      <BrandMark />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  image: {paddingBottom: 18, backgroundColor: colors.background},
}));

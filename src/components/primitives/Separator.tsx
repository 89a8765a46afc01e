import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {AppText} from './AppText';

export function Separator({label}: {label: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <AppText
        role="heading"
        variant="overline"
        color="textSubtle"
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  separator: {flexDirection: 'row', alignItems: 'center', gap: 14, padding: 6},
  line: {flex: 1, height: 1, backgroundColor: colors.outline},
  label: {flexShrink: 1},
}));

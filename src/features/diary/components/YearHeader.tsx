import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {SCREEN_GUTTER} from '../../../theme/metrics';

interface YearHeaderProps {
  year: number;
  summary: string;
}

export function YearHeader({year, summary}: YearHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subheading">
        {year}
      </AppText>
      <AppText
        variant="caption"
        color="textSubtle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.summary}>
        {summary}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 10,
    paddingLeft: SCREEN_GUTTER,
    paddingRight: 38,
    paddingTop: 10,
    paddingBottom: 7,
    backgroundColor: colors.background,
  },
  summary: {flex: 1},
}));

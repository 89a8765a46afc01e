import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import type {RankingKind} from '../../../routes';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {listTotals} from '../listTotals';
import type {StatsOverview} from '../queries/selectStatsOverview';
import {useOpenConcerts} from '../useOpenConcerts';

export function Totals({overview}: {overview: StatsOverview}): ReactElement {
  const {year} = overview;
  const {t} = useTranslation('stats', {keyPrefix: 'totals'});
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const openConcerts = useOpenConcerts(year);
  const totals = listTotals(overview, useFormatters());

  function openTotal(kind: RankingKind | undefined): void {
    if (kind) navigation.navigate('Ranking', {kind, year});
    else openConcerts({}, t('concerts'));
  }

  return (
    <View style={styles.totals}>
      {totals.map(({label, value, kind}, index) => (
        <Touchable
          key={label}
          onPress={() => openTotal(kind)}
          style={[
            styles.total,
            isNarrow ? styles.column : index > 0 && styles.divided,
          ]}>
          <AppText variant="subheading">{value}</AppText>
          <View style={styles.label}>
            <AppText variant="caption" color="accentText">
              {label}
            </AppText>
            <Icon name="chevron-right" size={16} color="accentText" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  totals: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, padding: 2},
  total: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE},
  column: {flexBasis: '50%'},
  divided: {paddingLeft: 14, borderLeftWidth: 1, borderColor: colors.outline},
  label: {flexDirection: 'row', alignItems: 'center'},
}));

import {compact} from 'es-toolkit';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {SCREEN_GUTTER} from '../../../theme/metrics';
import type {MapData} from '../queries/selectMapData';

export function MapSummary({
  data: {venues, cityCount, countryCount},
  children,
}: PropsWithChildren<{data: MapData}>): ReactElement {
  const {t} = useTranslation('map');
  const counts = compact([
    t('venueCount', {count: venues.length}),
    cityCount > 0 && t('cityCount', {count: cityCount}),
    countryCount > 0 && t('countryCount', {count: countryCount}),
  ]);
  return (
    <View style={styles.summary}>
      <AppText variant="caption" color="textSubtle">
        {counts.join(' · ')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: 4,
    marginTop: -8,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: 10,
  },
});

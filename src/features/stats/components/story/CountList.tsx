import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import type {NameCount} from '@stublight/domain/stats/rankings';
import {AppText} from '../../../../components/primitives/AppText';
import {Sticker} from './Sticker';

interface CountListProps {
  palette: ArtworkPalette;
  items: NameCount[];
}

export function CountList({palette, items}: CountListProps): ReactElement {
  const {t} = useTranslation('stats');
  return (
    <View style={styles.list}>
      {items.map(({name, concertCount}, index) => (
        <Sticker
          key={index}
          palette={palette}
          tiltDegrees={index % 2 === 0 ? -1.5 : 1}
          style={styles.row}>
          <AppText variant="header" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="mono">{t('times', {count: concertCount})}</AppText>
        </Sticker>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {alignSelf: 'stretch', gap: 12, marginTop: 18},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  name: {flex: 1},
});

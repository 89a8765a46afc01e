import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import type {RankingItem} from '../rankingItems';
import {useOpenConcerts} from '../useOpenConcerts';

interface RankingRowProps {
  item: RankingItem;
  rank: number;
  maxCount: number;
  year: number | null;
}

/** Opens the item's page, or for one year its concerts of that year. */
export function RankingRow({
  item,
  rank,
  maxCount,
  year,
}: RankingRowProps): ReactElement {
  const {name, detail, image, concertCount, unit, filter, link} = item;
  const {t} = useTranslation('stats');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openConcerts = useOpenConcerts(year);

  function openItem(): void {
    if (link && year === null) navigation.navigate(link);
    else openConcerts(filter, name);
  }

  return (
    <Touchable
      aria-label={t('charts.bar', {name, count: concertCount})}
      onPress={openItem}
      style={styles.row}>
      <AppText
        variant="monoSmall"
        color={rank === 1 ? 'emphasis' : 'textSubtle'}>
        {String(rank).padStart(2, '0')}
      </AppText>
      {image && <ArtistImage artist={image} size={40} />}
      <View style={styles.body}>
        <View style={styles.labels}>
          <View style={styles.names}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            {detail ? (
              <AppText variant="caption" color="textSubtle" numberOfLines={1}>
                {detail}
              </AppText>
            ) : null}
          </View>
          <AppText variant="label">
            {t(unit ?? 'times', {count: concertCount})}
          </AppText>
        </View>
        <View style={styles.track}>
          <View
            style={[styles.bar, {width: `${(concertCount / maxCount) * 100}%`}]}
          />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  body: {flex: 1, gap: 5},
  labels: {flexDirection: 'row', alignItems: 'baseline', gap: 12},
  names: {flex: 1},
  track: {borderRadius: 3, backgroundColor: colors.cardElevated},
  bar: {
    minWidth: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
}));

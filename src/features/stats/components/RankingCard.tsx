import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {NameCount} from '@stublight/domain/stats/rankings';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {TitledCard} from './TitledCard';

interface RankingItem extends NameCount {
  detail?: string;
  /** Replaces the rank number. */
  image?: ReactElement;
  filter: ConcertFilter;
}

interface RankingCardProps {
  title: string;
  items: RankingItem[];
  onOpen: (filter: ConcertFilter, label: string) => void;
}

export function RankingCard({
  title,
  items,
  onOpen,
}: RankingCardProps): ReactElement | null {
  const {t} = useTranslation('stats');
  const styles = useStyles();
  const maxCount = items[0]?.concertCount;
  if (maxCount === undefined) return null;

  return (
    <TitledCard title={title}>
      {items.map(({name, detail, image, concertCount, filter}, index) => (
        <Touchable
          key={index}
          aria-label={t('charts.bar', {name, count: concertCount})}
          onPress={() => onOpen(filter, name)}
          style={styles.row}>
          {image ?? (
            <AppText variant="monoSmall" color="textSubtle">
              {String(index + 1).padStart(2, '0')}
            </AppText>
          )}
          <View style={styles.body}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
              {detail ? (
                <AppText
                  variant="caption"
                  color="textSubtle">{`  ${detail}`}</AppText>
              ) : null}
            </AppText>
            <View
              style={[
                styles.bar,
                {width: `${(concertCount / maxCount) * 100}%`},
              ]}
            />
          </View>
          <AppText variant="label" align="right" style={styles.count}>
            {t('times', {count: concertCount})}
          </AppText>
        </Touchable>
      ))}
    </TitledCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
  },
  body: {flex: 1, gap: 3},
  bar: {height: 5, borderRadius: 3, backgroundColor: colors.accent},
  count: {minWidth: 32},
}));

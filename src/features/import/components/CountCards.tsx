import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {StatCard} from '../../../components/primitives/StatCard';
import {useFormatters} from '../../../i18n/useFormatters';
import type {ColorName} from '../../../theme/colors';

interface Count {
  caption: string;
  count: number;
  color: ColorName;
}

const MIN_CARD_ROW_WIDTH = 360;
/** The largest count that fits at full size when three cards share a row. */
const MAX_THREE_CARD_COUNT = 999;

/** Totals side by side, or as a list on a narrow screen. */
export function CountCards({counts}: {counts: Count[]}): ReactElement {
  const {formatNumber} = useFormatters();
  const isNarrow = useIsNarrowLayout(MIN_CARD_ROW_WIDTH);
  const cards = counts.map(({caption, count, color}) => ({
    caption,
    value: formatNumber(count),
    valueColor: count === 0 ? 'textSubtle' : color,
  }));
  const isCompact =
    counts.length > 2 && counts.some(({count}) => count > MAX_THREE_CARD_COUNT);
  if (!isNarrow)
    return (
      <View style={styles.row}>
        {cards.map(card => (
          <StatCard key={card.caption} {...card} isCompact={isCompact} />
        ))}
      </View>
    );
  return (
    <ListCard>
      {cards.map(({caption, value, valueColor}) => (
        <ListRow
          key={caption}
          title={caption}
          trailing={
            <AppText variant="subheading" color={valueColor}>
              {value}
            </AppText>
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
});

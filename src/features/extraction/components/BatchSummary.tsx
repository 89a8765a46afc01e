import {countBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StepTitle} from '../../../components/layout/StepTitle';
import {AppText} from '../../../components/primitives/AppText';
import type {ColorName} from '../../../theme/colors';
import {RADII} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import type {ReviewedTicket, ReviewGroup} from '../useTicketReview';

const SEGMENTS: [ReviewGroup, ColorName][] = [
  ['saved', 'accent'],
  ['matched', 'success'],
  ['undecided', 'emphasisFill'],
  ['skipped', 'textSubtle'],
  ['queued', 'outline'],
];

export function BatchSummary({
  tickets,
}: {
  tickets: ReviewedTicket[];
}): ReactElement {
  const {t} = useTranslation('extraction', {keyPrefix: 'batch'});
  const {colors} = useTheme();
  const counts = countBy(tickets, ({group}) => group);
  const segments = SEGMENTS.filter(([group]) => group in counts);
  const count = tickets.length;
  return (
    <View style={styles.summary}>
      <StepTitle
        title={
          'queued' in counts
            ? t('reading', {position: count - counts.queued + 1, count})
            : t('heading', {count})
        }
      />
      <View aria-hidden style={styles.bar}>
        {segments.map(([group, color]) => (
          <View
            key={group}
            style={[
              styles.dot,
              {flexGrow: counts[group], backgroundColor: colors[color]},
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(([group, color]) => (
          <View key={group} style={styles.legendItem}>
            <View style={[styles.dot, {backgroundColor: colors[color]}]} />
            <AppText variant="caption" color="textSubtle">
              {t(`groups.${group}`, {count: counts[group]})}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 10},
  bar: {flexDirection: 'row', gap: 3},
  dot: {width: 9, height: 9, borderRadius: RADII.round},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, rowGap: 4},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

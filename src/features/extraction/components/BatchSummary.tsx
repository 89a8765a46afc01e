import {countBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BreakdownBar} from '../../../components/feedback/BreakdownBar';
import {StepTitle} from '../../../components/layout/StepTitle';
import type {ColorName} from '../../../theme/colors';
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
      <BreakdownBar
        segments={segments.map(([group, color]) => ({
          label: t(`groups.${group}`, {count: counts[group]}),
          color,
          count: counts[group],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 10},
});

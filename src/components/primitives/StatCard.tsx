import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {AppText} from './AppText';
import {Card} from './Card';

interface StatCardProps {
  value: string;
  valueColor: ColorName;
  caption: string;
  /** Makes the value smaller, so that a long one fits. */
  isCompact?: boolean;
}

/** Grows to share a row with its siblings. */
export function StatCard({
  value,
  valueColor,
  caption,
  isCompact = false,
}: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <AppText
        variant={isCompact ? 'subheading' : 'heading'}
        color={valueColor}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: 2, paddingVertical: 14},
});

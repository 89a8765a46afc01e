import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {AppText} from './AppText';
import {Card} from './Card';

interface StatCardProps {
  value: string;
  valueColor: ColorName;
  caption: string;
}

/** Grows to share a row with its siblings. */
export function StatCard({
  value,
  valueColor,
  caption,
}: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="heading" color={valueColor}>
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

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {AppText} from './AppText';
import {Card} from './Card';

interface StatCardProps {
  label?: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  onPress?: () => void;
}

/** Grows to share a row with its siblings. */
export function StatCard({
  label,
  value,
  valueColor,
  caption,
  onPress,
}: StatCardProps): ReactElement {
  return (
    <Card accessible onPress={onPress} style={styles.card}>
      {label ? (
        <AppText variant="overline" color="textSubtle">
          {label}
        </AppText>
      ) : null}
      <AppText variant="heading" color={valueColor}>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSubtle">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: 2, paddingVertical: 14},
});

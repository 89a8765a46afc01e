import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import type {Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {Touchable} from './Touchable';
import {useToneStyle} from './useToneStyle';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?: () => void;
}

export function Card({
  tone = 'neutral',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const cardStyle = [styles.card, useToneStyle(tone), style];
  if (onPress)
    return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {padding: 16, borderRadius: RADII.card, borderWidth: 1},
});

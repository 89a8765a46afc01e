import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {Icon, type IconName} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';

interface SectionProps {
  icon: IconName;
  title: string;
  action?: {label: string; accessibilityLabel?: string; onPress: () => void};
}

export function Section({
  icon,
  title,
  action,
  children,
}: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <Icon name={icon} color="accentText" />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            style={styles.action}>
            <AppText variant="label" color="accentText">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: {flex: 1},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  content: {gap: 10},
});

import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {AppText} from '../primitives/AppText';
import {Button} from '../primitives/Button';
import type {IconName} from '../primitives/Icon';
import {IconTile} from '../primitives/IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: {label: string; icon?: IconName; onPress: () => void};
}

/** Explains why there is nothing to show, centred in the free space. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText
        role="heading"
        variant="subheading"
        align="center"
        style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSubtle" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 32,
  },
  title: {marginTop: 12},
  message: {maxWidth: 320},
  action: {minWidth: 200, marginTop: 12},
});

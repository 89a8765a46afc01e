import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {useAnnouncement} from '../feedback/useAnnouncement';
import {AppText} from '../primitives/AppText';
import {Icon} from '../primitives/Icon';

export interface FieldMessages {
  error?: string;
  warning?: string;
}

export function getFieldTone({error, warning}: FieldMessages): Tone {
  if (error) return 'error';
  return warning ? 'warning' : 'neutral';
}

interface FieldProps extends FieldMessages {
  label?: string;
  hint?: string;
}

/** A dotted label above an input, and its error, warning or hint below. */
export function Field({
  label,
  error,
  warning,
  hint,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const styles = useStyles();
  const message = error ?? warning;
  const messageColor = error ? 'error' : 'warning';
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {label ? (
        <View style={styles.label}>
          <View style={styles.dot} />
          <AppText variant="label" color="textSubtle" style={styles.text}>
            {label}
          </AppText>
        </View>
      ) : null}
      {children}
      {message ? (
        <View role="alert" style={styles.message}>
          <Icon name="alert-circle-outline" size={16} color={messageColor} />
          <AppText variant="caption" color={messageColor} style={styles.text}>
            {message}
          </AppText>
        </View>
      ) : null}
      {hint && !message ? (
        <AppText variant="caption" color="textSubtle">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 8},
  label: {flexDirection: 'row', alignItems: 'center', gap: 8},
  dot: {width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent},
  message: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flex: 1},
}));

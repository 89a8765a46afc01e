import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../primitives/Icon';
import {EmptyState} from './EmptyState';
import {ProgressBar} from './ProgressBar';

interface ProgressStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The content of a screen that waits for a long task. */
export function ProgressState({
  fraction,
  ...stateProps
}: ProgressStateProps): ReactElement {
  return (
    <EmptyState {...stateProps}>
      <View style={styles.bar}>
        <ProgressBar label={stateProps.title} fraction={fraction} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: {width: 220, marginTop: 12},
});

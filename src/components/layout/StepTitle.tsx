import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../primitives/AppText';

interface StepTitleProps {
  overline?: string;
  title: string;
  description?: string;
}

export function StepTitle({
  overline,
  title,
  description,
}: StepTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      {overline ? (
        <AppText variant="overline" color="textSubtle">
          {overline}
        </AppText>
      ) : null}
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {description ? <AppText color="textSubtle">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6},
});

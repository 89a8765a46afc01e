import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../primitives/AppText';

/** A stub grows with its text up to this scale. */
export const MAX_STUB_FONT_SCALE = 1.5;

/** Text that is printed on a stub: one line unless `numberOfLines` allows more. */
export function StubText(
  textProps: ComponentProps<typeof AppText>,
): ReactElement {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_STUB_FONT_SCALE}
      {...textProps}
    />
  );
}

/** Decorative text that runs up the edge of a stub. */
export function StubEdgeText({
  text,
  isLarge,
}: {
  text: string;
  isLarge?: boolean;
}): ReactElement {
  return (
    <View aria-hidden style={styles.edge}>
      <View style={styles.rotatedLine}>
        <AppText
          variant="stubValue"
          align="center"
          allowFontScaling={false}
          style={isLarge && styles.largeText}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {width: 18, alignItems: 'center', justifyContent: 'center'},
  rotatedLine: {width: 160, transform: [{rotate: '-90deg'}]},
  largeText: {fontSize: 14, lineHeight: 18, letterSpacing: 4},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../primitives/AppText';

const MAX_LARGE_TITLE_LENGTH = 32;

interface HeroTitleProps {
  title: string;
  subtitle?: string;
}

export function HeroTitle({title, subtitle}: HeroTitleProps): ReactElement {
  return (
    <>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        style={styles.title}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="bodyStrong" color="textSubtle">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 6},
});

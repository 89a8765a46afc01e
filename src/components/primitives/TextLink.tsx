import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** A line of text that opens a page. Its touch target overlaps the text above it. */
export function TextLink({label, onPress}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="cardTitle" color="accentText" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={18} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -18,
    paddingTop: 18,
  },
  label: {flexShrink: 1},
});

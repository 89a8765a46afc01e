import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../primitives/AppText';

/** Says why a search over the network gave no suggestions. */
export function SuggestionNotice({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  if (!message) return null;
  return (
    <AppText variant="caption" color="textSubtle" style={styles.notice}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: 4, paddingBottom: 10},
});
